import { StyleSheet } from 'react-native';
import type { Rendition } from '#contract';
import { Picture } from '../common/Picture';

type Props = { url: string | null | undefined; size: Rendition; thumbhash?: string | null };

const BACKDROP_BLUR = 12;

/** Fills its parent with a photo, uncropped so that head and feet stay, on a blurred copy of itself. */
export function FullFigure({ url, size, thumbhash }: Props) {
  return (
    <>
      <Picture url={url} size="thumb" thumbhash={thumbhash} blurRadius={BACKDROP_BLUR} style={styles.backdrop} />
      <Picture url={url} size={size} fit="contain" style={StyleSheet.absoluteFill} />
    </>
  );
}

// A blur fades out at its edges, so they lie outside the frame.
const styles = StyleSheet.create({ backdrop: { position: 'absolute', inset: -2 * BACKDROP_BLUR } });
