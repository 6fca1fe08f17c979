import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Activity } from '#contract';
import { useAge } from '../../hooks/useAge';
import { useOpenMember } from '../../hooks/useOpenMember';
import { colors, PORTRAIT, radius, space, TOUCH_SIZE } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Picture } from '../common/Picture';
import { Touchable } from '../common/Touchable';

export function ActivityRow({ entry }: { entry: Activity }) {
  const { t } = useTranslation('setCard');
  const navigation = useNavigation();
  const openMember = useOpenMember();
  const { actor, post, kind, text, unread } = entry;
  const age = useAge(entry.createdAt);

  return (
    <View style={[styles.row, unread && styles.unread]}>
      <Touchable role="link" aria-label={actor.displayName} onPress={() => openMember(actor)}>
        <Avatar member={actor} size={TOUCH_SIZE} />
      </Touchable>
      <Touchable
        role="link"
        onPress={() =>
          navigation.navigate('Post', { id: post.id, open: kind === 'comment' ? 'comments' : undefined })
        }
        style={styles.event}
      >
        <View style={styles.words}>
          <AppText variant="label" numberOfLines={1}>
            {actor.displayName}
          </AppText>
          <AppText variant="small" numberOfLines={2}>
            {t(`activity.${kind}`, { text })}
          </AppText>
          <View style={styles.when}>
            {unread && (
              <AppText variant="caption" style={styles.new}>
                {t('activity.new')}
              </AppText>
            )}
            <AppText variant="caption" color="muted">
              {age}
            </AppText>
          </View>
        </View>
        <Picture
          url={post.mediaUrl}
          thumbhash={post.thumbhash}
          size="thumb"
          contentPosition="top"
          style={styles.picture}
        />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    borderRadius: radius.md,
  },
  unread: { backgroundColor: colors.tile },
  event: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  when: { flexDirection: 'row', gap: 6, marginTop: 2 },
  new: { paddingHorizontal: 6, overflow: 'hidden', borderRadius: radius.sm, backgroundColor: colors.accent },
  picture: {
    width: TOUCH_SIZE,
    aspectRatio: PORTRAIT,
    borderRadius: radius.sm,
    backgroundColor: colors.tile,
  },
});
