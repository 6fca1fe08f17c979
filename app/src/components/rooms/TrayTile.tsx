import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { TrayEntry } from '../../hooks/useTrayEntries';
import { colors, PORTRAIT, radius } from '../../styles/theme';
import type { Point } from '../../utils/canvasGeometry';
import { Touchable } from '../common/Touchable';
import { ObjectPicture } from './ObjectPicture';

/** Points are in the window. */
export type TrayHandlers = {
  onTap: (entry: TrayEntry) => void;
  onLift: (entry: TrayEntry, at: Point) => void;
  onCarry: (to: Point) => void;
  /** `at` is null when the system cancelled the drag. */
  onDrop: (entry: TrayEntry, at: Point | null) => void;
};

type Props = TrayHandlers & { entry: TrayEntry };

export const TILE = { height: 84, width: 84 * PORTRAIT };
const LIFT_DISTANCE = 8;

const pointOf = (event: { absoluteX: number; absoluteY: number }): Point => ({
  x: event.absoluteX,
  y: event.absoluteY,
});

export function TrayTile({ entry, onTap, onLift, onCarry, onDrop }: Props) {
  const { t } = useTranslation('rooms');
  const isDragged = useRef(false);

  // Only an upward pull lifts the tile, so the tray still scrolls sideways.
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(-LIFT_DISTANCE)
    .onStart((event) => {
      isDragged.current = true;
      onLift(entry, pointOf(event));
    })
    .onUpdate((event) => onCarry(pointOf(event)))
    .onEnd((event, completed) => {
      onDrop(entry, completed ? pointOf(event) : null);
      // A browser follows the drop with a click, which must not add the entry a second time.
      setTimeout(() => (isDragged.current = false));
    });

  return (
    <GestureDetector gesture={drag} touchAction="pan-x">
      <View collapsable={false}>
        <Touchable
          aria-label={t('tray.add', { name: entry.name })}
          onPress={() => !isDragged.current && onTap(entry)}
          style={styles.tile}
        >
          <ObjectPicture of={entry} style={TILE} />
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radius.sm, backgroundColor: colors.tile },
});
