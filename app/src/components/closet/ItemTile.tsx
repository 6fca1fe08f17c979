import { StyleSheet, View } from 'react-native';
import type { Item } from '#contract';
import { useWardrobeNames } from '../../hooks/useWardrobeNames';
import { colors, radius, space } from '../../styles/theme';
import { Icon } from '../common/Icon';
import { Picture } from '../common/Picture';
import { Touchable } from '../common/Touchable';

type Props = {
  item: Item;
  onPress: () => void;
  /** Given, the tile is a checkbox. */
  selected?: boolean;
};

export function ItemTile({ item, onPress, selected }: Props) {
  const { pieceName } = useWardrobeNames();

  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={pieceName(item)}
      testID="item-tile"
      onPress={onPress}
      style={[styles.tile, selected && styles.selected]}
    >
      <Picture url={item.imageUrl} size="thumb" fit="contain" style={styles.picture} />
      {selected && (
        <View style={styles.tick}>
          <Icon name="check" size={16} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 1,
    padding: space.sm,
    borderWidth: 2,
    borderColor: colors.tile,
    borderRadius: radius.md,
    backgroundColor: colors.tile,
  },
  selected: { borderColor: colors.accent },
  picture: { flex: 1 },
  tick: {
    position: 'absolute',
    top: space.xs,
    right: space.xs,
    padding: 2,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
});
