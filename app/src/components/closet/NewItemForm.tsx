import { useTranslation } from 'react-i18next';
import type { AnalysisRequest, ItemAnalysis } from '#contract';
import { useSuggestedBrand } from '../../hooks/useItemAnalysis';
import { useAddItem, useItems } from '../../hooks/useItems';
import type { ItemDraft } from '../../utils/itemForm';
import { BackHeader } from '../common/BackHeader';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { ItemForm } from './ItemForm';

type Props = {
  originalUrl: string;
  /** Left out, the member fills everything in. */
  analysis?: ItemAnalysis;
  onTake: (take: AnalysisRequest['take']) => void;
};

const BLANK = { category: 'tops', type: null, color: 'black', pattern: 'plain', style: 'casual' } as const;
const SURE_CONFIDENCE = 0.7;

export function NewItemForm({ originalUrl, analysis, onTake }: Props) {
  const { t } = useTranslation('closet');
  const add = useAddItem();
  const suggestedBrand = useSuggestedBrand(analysis?.imageUrl);
  const currency = useItems().items.find((item) => item.currency)?.currency;
  const draft: ItemDraft = { ...BLANK, imageUrl: originalUrl, originalUrl, currency, ...analysis };
  const shownTake = analysis?.category === 'bottoms' ? 'bottom' : 'top';
  const otherTake = analysis?.takes.find((take) => take !== shownTake);

  return (
    <ItemForm
      renderHeader={() => <BackHeader title={t('add.title')} />}
      draft={draft}
      suggestedBrand={suggestedBrand}
      onSave={(fields, done) =>
        add.mutate({ ...fields, originalUrl, aiConfidence: draft.aiConfidence }, done)
      }
      isSaving={add.isPending}
    >
      {otherTake && (
        <Button
          small
          variant="secondary"
          icon="swap-vert"
          label={t(`add.take.${otherTake}`)}
          onPress={() => onTake(otherTake)}
        />
      )}
      {(draft.aiConfidence ?? 0) < SURE_CONFIDENCE && <Notice tone="info" message={t('add.unsure')} />}
    </ItemForm>
  );
}
