import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';
import { useTrayEntries, type TrayKind } from '../../hooks/useTrayEntries';
import { errorText } from '../../services/errors';
import { colors, space } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { TILE, TrayTile, type TrayHandlers } from './TrayTile';

type Props = TrayHandlers & { kind: TrayKind };

export function Tray({ kind, ...handlers }: Props) {
  const { t } = useTranslation('rooms');
  const { entries, query, loadMore } = useTrayEntries(kind);

  if (entries.length === 0) {
    return (
      <View style={styles.empty}>
        {query.isFetching ? (
          <ActivityIndicator color={colors.muted} />
        ) : (
          <AppText variant="small" color="muted" centered>
            {query.error ? errorText(query.error) : t(`tray.empty.${kind}`)}
          </AppText>
        )}
      </View>
    );
  }

  return (
    <FlatList
      key={kind}
      horizontal
      data={entries}
      keyExtractor={({ refId }) => refId}
      renderItem={({ item }) => <TrayTile entry={item} {...handlers} />}
      onEndReached={loadMore}
      style={styles.tray}
      contentContainerStyle={styles.tiles}
    />
  );
}

const styles = StyleSheet.create({
  tray: { flexGrow: 0, flexShrink: 0 },
  tiles: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
  empty: { height: TILE.height + space.sm, justifyContent: 'center', paddingHorizontal: space.lg },
});
