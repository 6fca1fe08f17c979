import { useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useCarry } from '../../hooks/useCarry';
import { usePhotoUpload } from '../../hooks/usePhotoUpload';
import { addToCanvas, useAddToCanvas } from '../../hooks/useRooms';
import { TRAY_KINDS, type TrayEntry, type TrayKind } from '../../hooks/useTrayEntries';
import { errorText } from '../../services/errors';
import { space } from '../../styles/theme';
import type { Point } from '../../utils/canvasGeometry';
import { IconButton } from '../common/IconButton';
import { PhotoSourceSheet } from '../common/PhotoSourceSheet';
import { Pill, PillRow } from '../common/Pill';
import { ProgressBar } from '../common/ProgressBar';
import { ObjectPicture } from './ObjectPicture';
import { Refusal } from './Refusal';
import { Tray } from './Tray';
import { TILE } from './TrayTile';

type Props = { roomId: string; canvas: RefObject<View | null>; hidden: boolean };

/** The ways to put something on the canvas: trays to drag from, and the selfie button. */
export function CanvasTools({ roomId, canvas, hidden }: Props) {
  const { t } = useTranslation(['rooms', 'common']);
  const [openTray, setOpenTray] = useState<TrayKind | null>(null);
  const [isPickingSelfie, setPickingSelfie] = useState(false);
  const adding = useAddToCanvas({ inlineError: true });
  const selfie = usePhotoUpload(({ url }) => addToCanvas(roomId, { refType: 'selfie', refId: url }), {
    inlineError: true,
  });

  const handleAdd = ({ refType, refId }: TrayEntry, at?: Point) =>
    adding.mutate({ roomId, refType, refId, ...at });
  const carry = useCarry(canvas, handleAdd);

  return (
    <View ref={carry.ground} collapsable={false} style={[styles.tools, hidden && styles.hidden]}>
      <View style={styles.bar}>
        <View style={styles.pills}>
          <PillRow scroll>
            {TRAY_KINDS.map((kind) => (
              <Pill
                key={kind}
                role="tab"
                label={t(`tray.tabs.${kind}`)}
                selected={kind === openTray}
                onPress={() => setOpenTray(kind === openTray ? null : kind)}
              />
            ))}
          </PillRow>
        </View>
        <IconButton
          icon="add-a-photo"
          fill="tile"
          label={t('canvas.postSelfie')}
          disabled={selfie.isPending}
          onPress={() => setPickingSelfie(true)}
        />
      </View>
      {openTray && <Tray kind={openTray} onTap={handleAdd} {...carry.handlers} />}
      {selfie.isPending && (
        <View style={styles.progress}>
          <ProgressBar value={selfie.progress} label={t('common:photo.uploading')} />
        </View>
      )}
      {selfie.error && (
        <Refusal message={errorText(selfie.error)} onRetry={selfie.retry} onDismiss={selfie.reset} />
      )}
      {adding.error && <Refusal message={errorText(adding.error)} onDismiss={adding.reset} />}
      {carry.load && (
        <Animated.View style={[styles.carried, carry.position]}>
          <ObjectPicture of={carry.load} style={TILE} />
        </Animated.View>
      )}
      <PhotoSourceSheet
        visible={isPickingSelfie}
        onClose={() => setPickingSelfie(false)}
        title={t('canvas.postSelfie')}
        onPicked={selfie.start}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { zIndex: 1 },
  hidden: { display: 'none' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingRight: space.lg,
    paddingBottom: space.sm,
  },
  pills: { flex: 1 },
  progress: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  carried: { position: 'absolute', left: -TILE.width / 2, top: -TILE.height / 2, pointerEvents: 'none' },
});
