import type { ImageProps } from 'expo-image';
import { StyleSheet } from 'react-native';
import type { Post } from '#contract';
import { Picture } from '../common/Picture';
import { FullFigure } from '../tryOn/FullFigure';

type Props = Pick<ImageProps, 'onLoad' | 'transition'> & {
  post: Post;
  /** Shows only the placeholder, and fetches nothing. */ blurred?: boolean;
};

/** Fills its parent. A try-on is shown from head to feet; other pictures are cropped to fit. */
export function PostThumb({ post: { gallery, mediaUrl, thumbhash }, blurred, ...rest }: Props) {
  const picture = { url: blurred ? null : mediaUrl, thumbhash, size: 'thumb' as const, ...rest };
  if (gallery === 'tryon') return <FullFigure {...picture} />;
  return (
    <Picture {...picture} contentPosition={{ left: '50%', top: '25%' }} style={StyleSheet.absoluteFill} />
  );
}
