import { StyleSheet } from 'react-native';
import type { Rendition } from '#contract';
import { Picture } from './Picture';

type Props = { url: string | null | undefined; size: Rendition; thumbhash?: string | null };

const BACKDROP_BLUR = 12;

/** Fills the margins beside a narrow photo with a blurred copy of it. */
export function FigureBackdrop({ url, thumbhash }: Omit<Props, 'size'>) {
  return (
    <Picture
      url={url}
      size="thumb"
      thumbhash={thumbhash}
      blurRadius={BACKDROP_BLUR}
      style={styles.backdrop}
    />
  );
}

/** Shows a photo's whole height, so head and feet stay. A wide one loses its sides; a blurred copy flanks a narrow one. */
export function FullFigure({ url, size, thumbhash }: Props) {
  return (
    <>
      <FigureBackdrop url={url} thumbhash={thumbhash} />
      <Picture url={url} size={size} fit="contain" style={styles.figure} />
    </>
  );
}

const styles = StyleSheet.create({
  // A blur fades out at its edges, so they lie outside the frame.
  backdrop: { position: 'absolute', inset: -2 * BACKDROP_BLUR },
  figure: { position: 'absolute', top: 0, bottom: 0, left: '-75%', right: '-75%' },
});
