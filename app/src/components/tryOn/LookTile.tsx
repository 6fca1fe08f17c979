import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TryOn } from '#contract';
import { useWardrobeNames } from '../../hooks/useWardrobeNames';
import { colors, PORTRAIT, radius } from '../../styles/theme';
import { FullFigure } from '../common/FullFigure';
import { Icon } from '../common/Icon';
import { Picture } from '../common/Picture';
import { Touchable } from '../common/Touchable';

type Props = {
  tryOn: TryOn;
  onPress: () => void;
  onLongPress: () => void;
  /** Undefined unless looks are being selected. */
  selected?: boolean;
};

export function LookTile({ tryOn, onPress, onLongPress, selected }: Props) {
  const { t } = useTranslation('tryOn');
  const { pieceName } = useWardrobeNames();
  const picture = { url: tryOn.resultUrl, size: 'thumb', thumbhash: tryOn.thumbhash } as const;
  const isSelecting = selected !== undefined;

  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={selected}
      aria-label={t('history.look', { pieces: tryOn.pieces.map(pieceName).join(', ') })}
      onPress={onPress}
      onLongPress={onLongPress}
      style={styles.tile}
    >
      {(tryOn.aspect ?? PORTRAIT) >= PORTRAIT ? (
        <Picture {...picture} style={StyleSheet.absoluteFill} />
      ) : (
        <FullFigure {...picture} />
      )}
      {selected && <View style={styles.border} />}
      {isSelecting && (
        <View style={[styles.mark, selected && styles.marked]}>
          {selected && <Icon name="check" size={16} />}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { aspectRatio: PORTRAIT, overflow: 'hidden', borderRadius: radius.md, backgroundColor: colors.tile },
  border: { ...StyleSheet.absoluteFill, borderWidth: 3, borderRadius: radius.md, borderColor: colors.accent },
  mark: {
    position: 'absolute',
    top: 7,
    right: 7,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.round,
    borderColor: colors.page,
    backgroundColor: colors.scrim,
  },
  marked: { borderColor: colors.accent, backgroundColor: colors.accent },
});
