import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { Platform } from 'react-native';

/** The entries as last shown. In a browser a hidden screen's rows have no height, so a list would mount them all. */
export function useHeldWhileHidden<Entry>(entries: readonly Entry[]): readonly Entry[] {
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  const [held, setHeld] = useState(isHidden ? [] : entries);
  if (!isHidden && held !== entries) setHeld(entries);
  return isHidden ? held : entries;
}
