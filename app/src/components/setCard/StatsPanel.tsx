import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Stats } from '#contract';
import { colors, radius, space } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

export const STAT_NAMES = ['outfits', 'buddies', 'brands'] as const;

type Props = { stats: Stats; onOpen?: (stat: keyof Stats) => void };

export function StatsPanel({ stats, onOpen }: Props) {
  const { t, i18n } = useTranslation('setCard');

  return (
    <View style={styles.panel}>
      {STAT_NAMES.map((name) => {
        const amount = stats[name].toLocaleString(i18n.language);
        const label = t(`stats.${name}`, { count: stats[name] });
        return (
          <Touchable
            key={name}
            aria-label={`${amount} ${label}`}
            disabled={!onOpen}
            onPress={() => onOpen?.(name)}
            style={styles.stat}
          >
            <AppText variant="heading" numberOfLines={1} adjustsFontSizeToFit>
              {amount}
            </AppText>
            <AppText variant="caption" color="muted" centered>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', borderRadius: radius.md, backgroundColor: colors.tile },
  stat: { flex: 1, alignItems: 'center', paddingHorizontal: space.xs, paddingVertical: 10 },
});
