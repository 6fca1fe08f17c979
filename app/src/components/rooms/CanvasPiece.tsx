import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import type { CanvasObject } from '#contract';
import { usePlacementGestures } from '../../hooks/usePlacementGestures';
import { colors, radius, TOUCH_SIZE } from '../../styles/theme';
import type { Pose, Size } from '../../utils/canvasGeometry';
import type { Votes } from '../../utils/roomVotes';
import { AiMark } from '../common/AiMark';
import { Icon } from '../common/Icon';
import { ObjectPicture } from './ObjectPicture';
import { VoteBadges } from './VoteBadges';

type Props = {
  object: CanvasObject;
  label: string;
  votes: Votes;
  canvas: Size;
  layer: number;
  selected: boolean;
  editable: boolean;
  setback: unknown;
  onSelect: () => void;
  onMove: (pose: Pose) => void;
};

export function CanvasPiece(props: Props) {
  const { object, label, votes, canvas, layer, selected, editable, setback, onSelect, onMove } = props;

  const { frame, move, resize } = usePlacementGestures({
    object,
    canvas,
    enabled: editable,
    setback,
    onSettle: onMove,
  });

  return (
    <GestureDetector gesture={move}>
      <Animated.View testID="canvas-object" style={[styles.piece, { zIndex: layer }, frame]}>
        <Pressable
          role="button"
          aria-label={label}
          aria-expanded={selected}
          onPress={onSelect}
          style={styles.fill}
        >
          <ObjectPicture of={object} size="medium" style={styles.fill} />
        </Pressable>
        {object.refType === 'tryon' && <AiMark />}
        {selected && <View style={styles.outline} />}
        <VoteBadges votes={votes} />
        {selected && editable && (
          <GestureDetector gesture={resize}>
            <View testID="resize-handle" collapsable={false} style={styles.handle}>
              <View style={styles.grip}>
                <Icon name="open-in-full" size={14} />
              </View>
            </View>
          </GestureDetector>
        )}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  piece: { position: 'absolute' },
  fill: { width: '100%', height: '100%' },
  outline: {
    ...StyleSheet.absoluteFill,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radius.sm,
    pointerEvents: 'none',
  },

  handle: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    cursor: 'pointer',
  },
  grip: {
    padding: 5,
    borderRadius: radius.sm,
    backgroundColor: colors.accent,
    transform: [{ rotate: '90deg' }],
  },
});
