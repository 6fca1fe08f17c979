import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { Picture } from '../common/Picture';

type Props = Pick<ComponentProps<typeof Picture>, 'url' | 'size' | 'thumbhash' | 'transition' | 'onLoad'>;

const BACKDROP_BLUR = 24;

/** Fills its parent with a photo, uncropped so that head and feet stay, on a blurred copy of itself. */
export function FullFigure({ url, thumbhash, ...picture }: Props) {
  return (
    <>
      {thumbhash ? (
        <Picture url={null} thumbhash={thumbhash} style={StyleSheet.absoluteFill} />
      ) : (
        <Picture url={url} size="thumb" blurRadius={BACKDROP_BLUR} style={styles.backdrop} />
      )}
      <Picture url={url} fit="contain" {...picture} style={StyleSheet.absoluteFill} />
    </>
  );
}

// A blur fades out at its edges, so they lie outside the frame.
const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: -2 * BACKDROP_BLUR },
});
