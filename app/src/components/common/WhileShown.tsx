import { useIsFocused } from '@react-navigation/native';
import { Activity, type PropsWithChildren } from 'react';
import { Platform } from 'react-native';

/** In a browser a hidden screen's rows have no height, so a list that kept measuring would mount them all. */
export function WhileShown({ children }: PropsWithChildren) {
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  return <Activity mode={isHidden ? 'hidden' : 'visible'}>{children}</Activity>;
}
