import { useTranslation } from 'react-i18next';
import { OCCASIONS, type Occasion } from '#contract';
import { Pill, PillRow } from '../common/Pill';

type Props = { value: Occasion | undefined; onChange: (occasion: Occasion) => void };

export function OccasionPills({ value, onChange }: Props) {
  const { t } = useTranslation('wardrobe');

  return (
    <PillRow>
      {OCCASIONS.map((occasion) => (
        <Pill
          key={occasion}
          label={t(`occasion.${occasion}`)}
          selected={occasion === value}
          onPress={() => onChange(occasion)}
        />
      ))}
    </PillRow>
  );
}
