import type { ImageProps } from 'expo-image';
import { StyleSheet } from 'react-native';
import type { Post } from '#contract';
import { Picture } from '../common/Picture';
import { FullFigure } from '../tryOn/FullFigure';

type Props = Pick<ImageProps, 'onLoad' | 'transition'> & { post: Post };

/** Fills its parent. A try-on is shown from head to feet; other pictures are cropped to fit. */
export function PostThumb({ post: { gallery, mediaUrl, thumbhash }, ...rest }: Props) {
  const picture = { url: mediaUrl, thumbhash, size: 'thumb' as const, ...rest };
  if (gallery === 'tryon') return <FullFigure {...picture} />;
  return (
    <Picture {...picture} contentPosition={{ left: '50%', top: '25%' }} style={StyleSheet.absoluteFill} />
  );
}
