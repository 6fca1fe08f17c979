import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAge } from '../../hooks/useAge';
import type { ShownComment } from '../../hooks/useComments';
import { space } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';

type Props = { comment: ShownComment; isOwn: boolean; onOpenAuthor: () => void; onAct: () => void };

export function CommentRow({
  comment: { author, text, createdAt, isPending },
  isOwn,
  onOpenAuthor,
  onAct,
}: Props) {
  const { t } = useTranslation('setCard');
  const age = useAge(createdAt);

  return (
    <View testID="comment" style={styles.row}>
      <Touchable role="link" aria-label={author.displayName} onPress={onOpenAuthor} style={styles.avatar}>
        <Avatar member={author} size={36} />
      </Touchable>
      <View style={styles.words}>
        <View style={styles.byline}>
          <AppText variant="label" numberOfLines={1} onPress={onOpenAuthor} style={styles.name}>
            {author.displayName}
          </AppText>
          <AppText variant="caption" color="muted">
            {isPending ? t('comments.sending') : age}
          </AppText>
        </View>
        <AppText variant="small" color={isPending ? 'muted' : 'ink'} selectable>
          {text}
        </AppText>
      </View>
      <IconButton
        icon={isOwn ? 'delete-outline' : 'more-horiz'}
        label={isOwn ? t('comments.delete') : t('comments.options', { name: author.displayName })}
        color="muted"
        disabled={isPending}
        onPress={onAct}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    paddingVertical: 6,
    paddingLeft: space.md,
    paddingRight: 6,
  },
  avatar: { padding: space.xs },
  words: { flex: 1, paddingTop: 2 },
  byline: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  name: { flexShrink: 1 },
});
