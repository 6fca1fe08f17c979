import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { colors, fonts, radius, space, TEXT_SCALE } from '../styles/theme';
import { useRoomsBadge } from './features/rooms';
import { useSetCardBadge } from './features/setCard';

const ICONS = {
  Closet: 'checkroom',
  Stylist: 'style',
  TryOn: 'auto-fix-high',
  Rooms: 'forum',
  SetCard: 'person',
} as const;
type TabName = keyof typeof ICONS;

const LARGEST_BADGE = 9;

const inkOf = (isCurrent: boolean) => (isCurrent ? 'ink' : 'muted');

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const badges: Partial<Record<TabName, number>> = { Rooms: useRoomsBadge(), SetCard: useSetCardBadge() };

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as TabName;
        const isCurrent = index === state.index;
        const badge = badges[name] ?? 0;
        const ink = inkOf(isCurrent);

        function handlePress() {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isCurrent) navigation.navigate(name);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isCurrent}
            onPress={handlePress}
            style={styles.tab}
          >
            <Icon name={ICONS[name]} color={ink} />
            <AppText
              variant="caption"
              color={ink}
              numberOfLines={1}
              maxFontSizeMultiplier={TEXT_SCALE.bar}
              style={isCurrent && styles.current}
            >
              {t(`tabs.${name}`)}
            </AppText>
            {badge > 0 && (
              <AppText variant="caption" centered allowFontScaling={false} style={styles.badge}>
                {badge > LARGEST_BADGE ? `${LARGEST_BADGE}+` : badge}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
    backgroundColor: colors.page,
  },
  tab: { flex: 1, minHeight: 58, alignItems: 'center', justifyContent: 'center', gap: 2 },
  current: { fontFamily: fonts.bold },
  badge: {
    position: 'absolute',
    top: space.xs,
    left: '56%',
    minWidth: 16,
    paddingHorizontal: space.xs,
    overflow: 'hidden',
    borderRadius: radius.sm,
    backgroundColor: colors.accent,
  },
});
