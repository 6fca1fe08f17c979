import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { topLayer, type CanvasEvent, type CanvasObject, type RoomSnapshot } from '#contract';
import { useMe } from '../../hooks/useMe';
import { useObjectLabel } from '../../hooks/useObjectLabel';
import { colors, space } from '../../styles/theme';
import type { Pose, Size } from '../../utils/canvasGeometry';
import { votesOn } from '../../utils/roomVotes';
import { AppText } from '../common/AppText';
import { CanvasPiece } from './CanvasPiece';

type Props = {
  ref: Ref<View>;
  content: RoomSnapshot;
  editable: boolean;
  setback: unknown;
  selectedId: string | null;
  onSelect: (id: string | null) => void;
  onAct: (event: CanvasEvent) => void;
};

const lowestFirst = (one: CanvasObject, other: CanvasObject) =>
  one.z - other.z || one.id.localeCompare(other.id);

export function RoomCanvas({ ref, content, editable, setback, selectedId, onSelect, onAct }: Props) {
  const { t } = useTranslation('rooms');
  const me = useMe();
  const labelOf = useObjectLabel(content.room);
  const [size, setSize] = useState<Size>();
  const { objects } = content;
  const layers = [...objects].sort(lowestFirst);

  function handleMove(id: string, pose: Pose) {
    onAct({ type: 'canvas.move', id, ...pose, z: topLayer(objects.filter((other) => other.id !== id)) });
  }

  return (
    <View
      ref={ref}
      collapsable={false}
      role="group"
      aria-label={t('canvas.label')}
      // A screen that another one covers measures zero in a browser.
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}
      style={styles.canvas}
    >
      <Pressable accessible={false} tabIndex={-1} onPress={() => onSelect(null)} style={styles.ground}>
        {objects.length === 0 && (
          <AppText variant="small" color="muted" centered>
            {t(editable ? 'canvas.empty' : 'canvas.emptyReadOnly')}
          </AppText>
        )}
      </Pressable>
      {size &&
        objects.map((object) => (
          <CanvasPiece
            key={object.id}
            object={object}
            label={labelOf(object)}
            votes={votesOn(content, object.id, me.id)}
            canvas={size}
            layer={1 + (object.id === selectedId ? layers.length : layers.indexOf(object))}
            selected={object.id === selectedId}
            editable={editable}
            setback={setback}
            onSelect={() => onSelect(object.id)}
            onMove={(pose) => handleMove(object.id, pose)}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden', backgroundColor: colors.tile },
  ground: { flex: 1, justifyContent: 'center', padding: space.xl, cursor: 'auto' },
});
