import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { CATEGORY_OF_TYPE, GARMENT_TYPES, type GarmentType } from '#contract';
import { AppText } from '../common/AppText';
import { Pill, PillRow } from '../common/Pill';
import { Sheet } from '../common/Sheet';

type Props = {
  visible: boolean;
  current: GarmentType | null | undefined;
  onChoose: (type: GarmentType) => void;
  onClose: () => void;
};

const WEARABLE = ['tops', 'bottoms', 'dresses', 'outerwear'] as const;

export function TypeSheet({ visible, current, onChoose, onClose }: Props) {
  const { t } = useTranslation(['tryOn', 'wardrobe']);

  function handleChoose(type: GarmentType) {
    onClose();
    if (type !== current) onChoose(type);
  }

  return (
    <Sheet visible={visible} onClose={onClose} title={t('garment.typeQuestion')}>
      {WEARABLE.map((category) => (
        <Fragment key={category}>
          <AppText variant="caption" color="muted">
            {t(`wardrobe:category.${category}`)}
          </AppText>
          <PillRow>
            {GARMENT_TYPES.filter((type) => CATEGORY_OF_TYPE[type] === category).map((type) => (
              <Pill
                key={type}
                label={t(`wardrobe:type.${type}`)}
                selected={type === current}
                onPress={() => handleChoose(type)}
              />
            ))}
          </PillRow>
        </Fragment>
      ))}
    </Sheet>
  );
}
