import { useIsFocused } from '@react-navigation/native';
import { Activity, useState, type PropsWithChildren } from 'react';
import { Platform } from 'react-native';

/** In a browser a hidden screen's rows have no height, so a list that kept measuring would mount them all. */
export function WhileShown({ children }: PropsWithChildren) {
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  // FlashList lays new data out in effects, which do not run while it is hidden, so it keeps the old.
  const [held, setHeld] = useState(isHidden ? null : children);
  if (!isHidden && held !== children) setHeld(children);
  return <Activity mode={isHidden ? 'hidden' : 'visible'}>{isHidden ? held : children}</Activity>;
}
