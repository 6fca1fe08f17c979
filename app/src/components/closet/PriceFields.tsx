import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../contexts/LanguageContext';
import { space } from '../../styles/theme';
import { understoodPrice, type ItemFormValues } from '../../utils/itemForm';
import { ItemField } from './ItemField';

type Props = { control: Control<ItemFormValues> };

export function PriceFields({ control }: Props) {
  const { t } = useTranslation('closet');
  const { language } = useLanguage();
  const [price, currency] = useWatch({ control, name: ['price', 'currency'] });
  const understood = understoodPrice({ price, currency }, language);

  return (
    <View style={styles.row}>
      <View style={styles.amount}>
        <ItemField
          control={control}
          name="price"
          inputMode="decimal"
          hint={understood && t('form.understood', { price: understood })}
        />
      </View>
      <View style={styles.currency}>
        <ItemField
          control={control}
          name="currency"
          maxLength={3}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  amount: { flex: 2 },
  currency: { flex: 1 },
});
