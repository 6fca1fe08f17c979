import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PostDetail } from '#contract';
import { useAge } from '../../hooks/useAge';
import { useOpenMember } from '../../hooks/useOpenMember';
import { space, TOUCH_SIZE } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';

type Props = { post: PostDetail; onMore: () => void };

export function PostHeader({ post: { owner, createdAt }, onMore }: Props) {
  const { t } = useTranslation(['setCard', 'common']);
  const navigation = useNavigation();
  const openMember = useOpenMember();

  return (
    <View style={styles.header}>
      <IconButton icon="arrow-back" label={t('common:actions.back')} onPress={() => navigation.goBack()} />
      <Touchable role="link" onPress={() => openMember(owner)} style={styles.owner}>
        <Avatar member={owner} size={36} />
        <View style={styles.words}>
          <AppText variant="label" numberOfLines={1}>
            {owner.displayName}
          </AppText>
          <AppText variant="caption" color="muted">
            {useAge(createdAt)}
          </AppText>
        </View>
      </Touchable>
      <IconButton icon="more-horiz" label={t('card.more')} onPress={onMore} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingHorizontal: 6 },
  owner: { flex: 1, minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
