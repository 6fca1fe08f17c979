import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_PICTURE_ASPECTS } from '#contract';
import { useColumnWidth } from './useColumnWidth';

const BAR_HEIGHT = 60;

/** The measures that the cover, the top bar and the list have to agree on. */
export function useCardLayout() {
  const width = useColumnWidth();
  const statusBarHeight = useSafeAreaInsets().top;
  const coverHeight = Math.round(width / CARD_PICTURE_ASPECTS.cover);
  const barHeight = statusBarHeight + BAR_HEIGHT;
  return { width, coverHeight, statusBarHeight, barHeight, collapseAt: coverHeight - barHeight };
}
