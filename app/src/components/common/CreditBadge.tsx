import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../../hooks/useMe';
import { colors, radius, space, TEXT_SCALE, TOUCH_SIZE } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = { /** For a screen that shows the Premium badge elsewhere. */ balanceOnly?: boolean };

/** The balance, and the Premium badge. It opens Credits & Premium. */
export function CreditBadge({ balanceOnly }: Props) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { credits, plan } = useMe();
  const isPremium = plan === 'premium';
  const balance = t('credits.balance', { count: credits });

  return (
    <Touchable
      aria-label={isPremium ? `${t('credits.premium')}, ${balance}` : balance}
      onPress={() => navigation.navigate('Credits')}
      style={styles.target}
    >
      {isPremium && !balanceOnly && (
        <View style={[styles.badge, styles.premium]}>
          <AppText variant="caption" color="accent" maxFontSizeMultiplier={TEXT_SCALE.bar}>
            {t('credits.premium')}
          </AppText>
        </View>
      )}
      <View style={styles.badge}>
        <Icon name="toll" size={18} />
        <AppText variant="label" maxFontSizeMultiplier={TEXT_SCALE.bar}>
          {credits.toLocaleString(i18n.language)}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  badge: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    borderRadius: radius.round,
    backgroundColor: colors.accentSoft,
  },
  premium: { backgroundColor: colors.chip },
});
