import { useTranslation } from 'react-i18next';
import type { ShoppingCheck } from '#contract';
import { useSuggestedBrand } from '../../hooks/useItemAnalysis';
import { useOpenTryOn } from '../../hooks/useOpenTryOn';
import { useReasonText } from '../../hooks/useReasonText';
import { useWardrobeNames } from '../../hooks/useWardrobeNames';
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
      <PhotoStage url={item.imageUrl} label={t('form.picture')} />
      <AppText variant="strong">{`${pieceName({ ...item, brand })} · ${styleName(item.style)}`}</AppText>
      <Button
        icon="auto-fix-high"
        label={t('outfits.tryOn')}
        onPress={() => openTryOn('photo', item.originalUrl)}
      />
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
