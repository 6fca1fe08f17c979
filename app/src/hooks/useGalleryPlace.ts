import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { PORTRAIT } from '../styles/theme';
import { useCardLayout } from './useCardLayout';

export const GALLERY_COLUMNS = 3;

function useIsPast(offset: SharedValue<number>, mark: number): boolean {
  const [isPast, setPast] = useState(false);
  useAnimatedReaction(
    // Offsets are rounded to pixels, so scrolling to the mark must not count as passing it.
    () => offset.get() > mark + 1,
    (now, before) => now !== before && scheduleOnRN(setPast, now),
  );
  return isPast;
}

/** Where the gallery stands on a card's page, under all that comes before its tabs. */
export function useGalleryPlace(offset: SharedValue<number>) {
  const { width, barHeight } = useCardLayout();
  const [pageHeight, setPageHeight] = useState(0);
  const [tabsTop, setTabsTop] = useState(0);
  const pinAt = Math.max(tabsTop - barHeight, 0);

  const isScrolled = useIsPast(offset, 0);
  const [wasScrolled, setWasScrolled] = useState(false);
  if (isScrolled && !wasScrolled) setWasScrolled(true);

  const rowsInView = tabsTop ? Math.ceil((pageHeight - tabsTop) / (width / GALLERY_COLUMNS / PORTRAIT)) : 0;

  return {
    pinAt,
    isPinned: useIsPast(offset, pinAt),
    /** Lets even a short gallery scroll up to its tabs, so that switching to it does not throw the page back. */
    minHeight: pageHeight + pinAt,
    /** The list draws far ahead. Most visits never scroll, so until one does, those tiles stay blurred. */
    sharpTiles: wasScrolled ? Infinity : Math.max(rowsInView, 1) * GALLERY_COLUMNS,
    onPageLayout: ({ nativeEvent }: LayoutChangeEvent) => setPageHeight(nativeEvent.layout.height),
    onHeaderLayout: ({ nativeEvent }: LayoutChangeEvent) => setTabsTop(nativeEvent.layout.height),
  };
}
