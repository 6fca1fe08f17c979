import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CATEGORIES } from '#contract';
import { useAddPiece } from '../components/closet/useAddPiece';
import { AppText } from '../components/common/AppText';
import { BackHeader } from '../components/common/BackHeader';
import { EmptyState } from '../components/common/EmptyState';
import { QueryFallback } from '../components/common/QueryFallback';
import { Screen } from '../components/common/Screen';
import { GapRow } from '../components/stylist/GapRow';
import { useGaps } from '../hooks/useGaps';
import { errorCode, errorText } from '../services/errors';
import { space } from '../styles/theme';

export function GapsScreen() {
  const { t } = useTranslation(['closet', 'wardrobe']);
  const addPiece = useAddPiece();
  const query = useGaps();

  function renderContent() {
    if (errorCode(query.error) === 'too_few_items') {
      return (
        <EmptyState
          icon="checklist"
          title={errorText(query.error)}
          message={t('gaps.tooFewHint')}
          action={addPiece.action}
        />
      );
    }
    if (!query.data) return <QueryFallback query={query} />;
    const { gaps } = query.data;
    if (gaps.length === 0) return <EmptyState icon="check-circle-outline" title={t('gaps.none')} />;

    return CATEGORIES.filter((category) => gaps.some((gap) => gap.category === category)).map((category) => (
      <View key={category} style={styles.section}>
        <AppText variant="strong" role="heading">
          {t(`wardrobe:category.${category}`)}
        </AppText>
        {gaps
          .filter((gap) => gap.category === category)
          .map((gap) => (
            <GapRow key={gap.types.join()} gap={gap} />
          ))}
      </View>
    ));
  }

  return (
    <Screen scroll header={<BackHeader title={t('gaps.title')} />}>
      {renderContent()}
      {addPiece.sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm } });
