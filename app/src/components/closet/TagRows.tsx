import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  CATEGORIES,
  CATEGORY_OF_TYPE,
  COLORS,
  GARMENT_TYPES,
  PATTERNS,
  STYLES,
  type Category,
} from '#contract';
import { useWardrobeNames } from '../../hooks/useWardrobeNames';
import type { ItemFormValues } from '../../utils/itemForm';
import { ChoiceRow } from './ChoiceRow';

type Props = { control: Control<ItemFormValues> };

const typesOf = (category: Category) => GARMENT_TYPES.filter((type) => CATEGORY_OF_TYPE[type] === category);

/** The fields that the analysis suggests. */
export function TagRows({ control }: Props) {
  const { t } = useTranslation(['closet', 'wardrobe']);
  const { colorName, styleName } = useWardrobeNames();
  const { field: category } = useController({ control, name: 'category' });
  const { field: type } = useController({ control, name: 'type' });
  const { field: color } = useController({ control, name: 'color' });
  const { field: pattern } = useController({ control, name: 'pattern' });
  const { field: style } = useController({ control, name: 'style' });

  function handleCategory(next: Category) {
    const types = typesOf(next);
    category.onChange(next);
    type.onChange(types.length === 1 ? types[0] : null);
  }

  return (
    <View>
      <ChoiceRow
        label={t('form.category')}
        value={category.value}
        options={CATEGORIES}
        nameOf={(option) => t(`wardrobe:category.${option}`)}
        onChange={handleCategory}
      />
      <ChoiceRow
        label={t('form.type')}
        value={type.value}
        options={typesOf(category.value)}
        nameOf={(option) => t(`wardrobe:type.${option}`)}
        onChange={type.onChange}
      />
      <ChoiceRow
        label={t('form.color')}
        value={color.value}
        options={COLORS}
        nameOf={colorName}
        onChange={color.onChange}
      />
      <ChoiceRow
        label={t('form.pattern')}
        value={pattern.value}
        options={PATTERNS}
        nameOf={(option) => t(`patterns.${option}`)}
        onChange={pattern.onChange}
      />
      <ChoiceRow
        label={t('form.style')}
        value={style.value}
        options={STYLES}
        nameOf={styleName}
        onChange={style.onChange}
      />
    </View>
  );
}
