import { StyleSheet } from 'react-native';
import type { Post } from '#contract';
import { FullFigure } from '../common/FullFigure';
import { Picture } from '../common/Picture';

type Props = {
  post: Post;
  /** Shows only the placeholder, and fetches nothing. */ blurred?: boolean;
};

/** Fills its parent. A try-on is shown from head to feet; other pictures are cropped to fit. */
export function PostThumb({ post: { gallery, mediaUrl, thumbhash }, blurred }: Props) {
  const picture = { url: blurred ? null : mediaUrl, thumbhash, size: 'thumb' as const };
  if (gallery === 'tryon') return <FullFigure {...picture} />;
  return (
    <Picture {...picture} contentPosition={{ left: '50%', top: '25%' }} style={StyleSheet.absoluteFill} />
  );
}
