import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BackHeader } from '../components/common/BackHeader';
import { EmptyState } from '../components/common/EmptyState';
import { Icon } from '../components/common/Icon';
import { OptionRow } from '../components/common/OptionRow';
import { PagedGrid } from '../components/common/PagedGrid';
import { Screen } from '../components/common/Screen';
import { ActivityRow } from '../components/setCard/ActivityRow';
import { useActivity, useNews } from '../hooks/useActivity';
import { space } from '../styles/theme';

export function ActivityScreen() {
  const { t } = useTranslation('setCard');
  const navigation = useNavigation();
  const activity = useActivity();
  const { buddyRequests } = useNews();

  return (
    <Screen header={<BackHeader title={t('activity.title')} />}>
      {buddyRequests > 0 && (
        <View style={styles.requests}>
          <OptionRow
            icon="person-add"
            title={t('activity.requests', { count: buddyRequests })}
            trailing={<Icon name="chevron-right" color="muted" />}
            onPress={() => navigation.navigate('Buddies', { list: 'received' })}
          />
        </View>
      )}
      <PagedGrid
        columns={1}
        list={activity}
        empty={
          <EmptyState icon="favorite-border" title={t('activity.empty')} message={t('activity.emptyHint')} />
        }
        renderItem={(entry) => <ActivityRow entry={entry} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ requests: { paddingHorizontal: space.lg, paddingBottom: space.sm } });
