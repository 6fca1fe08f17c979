import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { Rendition } from '#contract';
import type { Pictured } from '../../hooks/useTrayEntries';
import { radius } from '../../styles/theme';
import { Collage } from '../common/Collage';
import { Picture } from '../common/Picture';

type Props = { of: Pictured; size?: Rendition; style?: StyleProp<ViewStyle> };

/** A try-on or selfie as a photo; an outfit or item as its cut-outs. */
export function ObjectPicture({ of: { photoUrl, pieces }, size = 'thumb', style }: Props) {
  if (photoUrl) return <Picture url={photoUrl} size={size} fit="contain" style={[styles.photo, style]} />;
  return <Collage pieces={pieces} style={[styles.cutouts, style]} />;
}

const styles = StyleSheet.create({
  photo: { borderRadius: radius.sm },
  cutouts: { backgroundColor: 'transparent' },
});
