import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SetCard, Stats } from '#contract';
import { colors, radius, space } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { StatsPanel } from './StatsPanel';

type Props = {
  card: SetCard;
  actions?: ReactNode;
  onChangeAvatar?: () => void;
  onOpenStat?: (stat: keyof Stats) => void;
};

const AVATAR_SIZE = 88;
const RING = 4;
const OVER_COVER = 44;

/** All that stands between the cover and the galleries. The avatar reaches up over the cover. */
export function CardIdentity({ card: { user, stats }, actions, onChangeAvatar, onOpenStat }: Props) {
  const { t } = useTranslation(['setCard', 'common']);
  const avatar = <Avatar member={user} size={AVATAR_SIZE} />;

  return (
    <View style={styles.identity}>
      <View style={styles.page} />
      <View style={styles.top}>
        <View style={styles.ring}>
          {onChangeAvatar ? (
            <Touchable aria-label={t('avatar.change')} onPress={onChangeAvatar}>
              {avatar}
            </Touchable>
          ) : (
            avatar
          )}
        </View>
        <View style={styles.actions}>{actions}</View>
      </View>
      <AppText variant="title" role="heading" numberOfLines={2}>
        {user.displayName}
      </AppText>
      <View style={styles.line}>
        <AppText variant="small" color="muted" numberOfLines={1} style={styles.handle}>
          @{user.handle}
        </AppText>
        {user.plan === 'premium' && (
          <View style={styles.premium}>
            <Icon name="workspace-premium" size={14} color="accent" />
            <AppText variant="caption" color="accent">
              {t('common:credits.premium')}
            </AppText>
          </View>
        )}
      </View>
      <StatsPanel stats={stats} onOpen={onOpenStat} />
    </View>
  );
}

const styles = StyleSheet.create({
  identity: {
    marginTop: -OVER_COVER,
    paddingHorizontal: space.lg,
    paddingBottom: space.xs,
    pointerEvents: 'box-none',
  },
  page: { position: 'absolute', top: OVER_COVER, bottom: 0, left: 0, right: 0, backgroundColor: colors.page },
  top: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    marginBottom: space.xs,
    pointerEvents: 'box-none',
  },
  ring: { marginLeft: -RING, padding: RING, borderRadius: radius.round, backgroundColor: colors.page },
  actions: {
    flex: 1,
    marginTop: OVER_COVER + space.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.sm,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginTop: 2, marginBottom: space.md },
  handle: { flexShrink: 1 },
  premium: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingVertical: 2,
    paddingLeft: 6,
    paddingRight: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.chip,
  },
});
