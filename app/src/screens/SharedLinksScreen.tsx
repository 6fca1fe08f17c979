import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ShareLink } from '#contract';
import { AppText } from '../components/common/AppText';
import { BackHeader } from '../components/common/BackHeader';
import { EmptyState } from '../components/common/EmptyState';
import { IconButton } from '../components/common/IconButton';
import { PagedGrid } from '../components/common/PagedGrid';
import { Picture } from '../components/common/Picture';
import { Screen } from '../components/common/Screen';
import { Touchable } from '../components/common/Touchable';
import { useShareLinks } from '../hooks/useShareLinks';
import { colors, radius, space } from '../styles/theme';

export function SharedLinksScreen() {
  const { t, i18n } = useTranslation('tryOn');
  const navigation = useNavigation();
  const { list, send, stop } = useShareLinks();

  const renderLink = (link: ShareLink) => (
    <View style={styles.row}>
      <Touchable onPress={() => navigation.navigate('Look', { id: link.tryOnId })} style={styles.look}>
        <Picture url={link.resultUrl} size="thumb" contentPosition="top" style={styles.thumb} />
        <View style={styles.words}>
          <AppText variant="label">
            {new Date(link.createdAt).toLocaleDateString(i18n.language, { dateStyle: 'medium' })}
          </AppText>
          <AppText variant="caption" color="muted" numberOfLines={1}>
            {link.url.replace(/^https?:\/\//, '')}
          </AppText>
        </View>
      </Touchable>
      <IconButton icon="ios-share" label={t('links.send')} onPress={() => send(link)} />
      <IconButton
        icon="link-off"
        color="danger"
        label={t('links.stop')}
        disabled={stop.isPending && stop.variables === link.id}
        onPress={() => stop.mutate(link.id)}
      />
    </View>
  );

  return (
    <Screen header={<BackHeader title={t('links.title')} />}>
      <PagedGrid
        list={list}
        columns={1}
        renderItem={renderLink}
        empty={<EmptyState icon="link" title={t('links.emptyTitle')} message={t('links.emptyMessage')} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.tile,
  },
  look: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  thumb: { width: 54, height: 72, borderRadius: radius.sm },
  words: { flex: 1 },
});
