import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTryOns } from '../../hooks/useTryOns';
import { colors, radius, space, TOUCH_SIZE } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { QueryFallback } from '../common/QueryFallback';
import { LookTile } from './LookTile';

const SHOWN = 6;

export function RecentLooks() {
  const { t } = useTranslation('tryOn');
  const navigation = useNavigation();
  const { items, query } = useTryOns();

  return (
    <View>
      <View style={styles.heading}>
        <AppText variant="strong" role="heading">
          {t('history.recent')}
        </AppText>
        {items.length > 0 && (
          <Button
            small
            variant="plain"
            label={t('history.seeAll')}
            onPress={() => navigation.navigate('Looks')}
            style={styles.all}
          />
        )}
      </View>
      {!query.data && <QueryFallback query={query} />}
      {query.data && items.length === 0 && (
        <AppText variant="small" color="muted" centered style={styles.empty}>
          {t('history.emptyMessage')}
        </AppText>
      )}
      <View style={styles.grid}>
        {items.slice(0, SHOWN).map((tryOn) => (
          <View key={tryOn.id} style={styles.cell}>
            <LookTile
              tryOn={tryOn}
              onPress={() => navigation.navigate('Look', { id: tryOn.id })}
              onLongPress={() => navigation.navigate('Looks', { select: tryOn.id })}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  all: { paddingRight: 0 },
  empty: { padding: space.xl, overflow: 'hidden', borderRadius: radius.md, backgroundColor: colors.tile },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { width: '33.33%', padding: space.xs },
});
