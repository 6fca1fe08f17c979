import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CanvasEvent, CanvasObject, RoomSnapshot } from '#contract';
import { useDismissKey } from '../../hooks/useDismissKey';
import { useMe } from '../../hooks/useMe';
import { useObjectLabel } from '../../hooks/useObjectLabel';
import { haptics } from '../../services/haptics';
import { colors, radius, space } from '../../styles/theme';
import { votesOn } from '../../utils/roomVotes';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';
import { ReactionIcon } from './ReactionIcon';
import { StarRating } from './StarRating';

type Props = {
  object: CanvasObject;
  content: RoomSnapshot;
  editable: boolean;
  onAct: (event: CanvasEvent) => void;
  onClose: () => void;
};

/** A sheet without a backdrop, so the selected object can still be moved and resized. */
export function ReactionBar({ object, content, editable, onAct, onClose }: Props) {
  const { t } = useTranslation(['rooms', 'common']);
  const me = useMe();
  const label = useObjectLabel(content.room)(object);
  const votes = votesOn(content, object.id, me.id);
  const canvasObjectId = object.id;
  useDismissKey(true, onClose);

  function vote(event: CanvasEvent) {
    haptics.tap();
    onAct(event);
  }
  const handleRate = (stars: number) => vote({ type: 'selfie.rate', canvasObjectId, stars });

  return (
    <BottomSheet
      enablePanDownToClose
      accessible={false}
      handleComponent={null}
      onClose={onClose}
      backgroundStyle={styles.sheet}
    >
      <BottomSheetView>
        <View role="dialog" aria-label={label} style={styles.content}>
          <View style={styles.header}>
            <AppText variant="strong" numberOfLines={1} style={styles.title}>
              {label}
            </AppText>
            <IconButton
              icon="delete-outline"
              label={t('canvas.remove')}
              disabled={!editable}
              onPress={() => onAct({ type: 'canvas.remove', id: canvasObjectId })}
            />
            <IconButton icon="close" label={t('common:actions.close')} onPress={onClose} />
          </View>
          <View style={styles.reactions}>
            {votes.tallies.map(({ kind, total, isMine }) => (
              <Touchable
                key={kind}
                role="checkbox"
                aria-checked={isMine}
                aria-label={t('votes.tally', { kind: t(`votes.kinds.${kind}`), total })}
                disabled={!editable}
                onPress={() => vote({ type: 'reaction.toggle', canvasObjectId, kind })}
                style={[styles.reaction, isMine && styles.mine]}
              >
                <View style={styles.tally}>
                  <ReactionIcon kind={kind} size={22} />
                  {total > 0 && <AppText variant="label">{total}</AppText>}
                </View>
                <AppText variant="caption" numberOfLines={1}>
                  {t(`votes.kinds.${kind}`)}
                </AppText>
              </Touchable>
            ))}
          </View>
          {object.refType === 'selfie' && (
            <StarRating
              votes={votes}
              onRate={editable && object.addedBy !== me.id ? handleRate : undefined}
            />
          )}
        </View>
      </BottomSheetView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sheet: {
    borderWidth: 1,
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    borderColor: colors.divider,
    backgroundColor: colors.page,
  },
  content: { gap: space.sm, padding: space.lg, paddingTop: space.sm },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -space.sm },
  title: { flex: 1 },
  reactions: { flexDirection: 'row', gap: space.sm },
  reaction: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.tile,
  },
  mine: { backgroundColor: colors.accent },
  tally: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
