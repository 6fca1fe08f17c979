import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ShoppingCheck } from '#contract';
import { useSuggestedBrand } from '../../hooks/useItemAnalysis';
import { useOpenTryOn } from '../../hooks/useOpenTryOn';
import { useReasonText } from '../../hooks/useReasonText';
import { useWardrobeNames } from '../../hooks/useWardrobeNames';
import { space } from '../../styles/theme';
import { PhotoStage } from '../closet/PhotoStage';
import { PieceRow } from '../closet/PieceRow';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

type Props = { check: ShoppingCheck };

export function ShoppingResult({ check: { item, matches } }: Props) {
  const { t } = useTranslation('closet');
  const openTryOn = useOpenTryOn();
  const reasonText = useReasonText();
  const { pieceName, styleName } = useWardrobeNames();
  const brand = useSuggestedBrand(item.imageUrl);

  return (
    <>
      <View style={styles.row}>
        <View style={styles.half}>
          <PhotoStage url={item.imageUrl} label={t('form.picture')} />
        </View>
        <View style={styles.half}>
          <AppText variant="strong">{pieceName({ ...item, brand })}</AppText>
          <AppText variant="small" color="muted">
            {styleName(item.style)}
          </AppText>
          <Button
            small
            icon="auto-fix-high"
            label={t('outfits.tryOn')}
            onPress={() => openTryOn('photo', item.originalUrl)}
          />
        </View>
      </View>
      <AppText variant="heading" role="heading">
        {t('shopping.matches')}
      </AppText>
      {matches.length === 0 && <Notice tone="info" message={t('shopping.noMatches')} />}
      {matches.map((match) => (
        <PieceRow key={match.itemId} piece={match} detail={reasonText(match.reasons)} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  half: { flex: 1, gap: space.xs },
});
