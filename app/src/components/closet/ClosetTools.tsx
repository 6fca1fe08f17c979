import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, TEXT_SCALE } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const TOOLS = [
  { route: 'Outfits', icon: 'style', title: 'outfits.title' },
  { route: 'Gaps', icon: 'checklist', title: 'gaps.title' },
  { route: 'ShoppingCheck', icon: 'shopping-bag', title: 'shopping.title' },
] as const;

export function ClosetTools() {
  const { t } = useTranslation('closet');
  const navigation = useNavigation();

  return (
    <View style={styles.row}>
      {TOOLS.map(({ route, icon, title }) => (
        <Touchable key={route} onPress={() => navigation.navigate(route)} style={styles.tool}>
          <Icon name={icon} size={20} />
          <AppText variant="caption" centered maxFontSizeMultiplier={TEXT_SCALE.box}>
            {t(title)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.lg },
  tool: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.accentSoft,
  },
});
