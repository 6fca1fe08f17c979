import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, COLUMN_WIDTH } from '../../styles/theme';

/** On a wide screen the app is a centred column as wide as a large phone. */
export function PhoneColumn({ children }: PropsWithChildren) {
  return (
    <View style={styles.desk}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, alignItems: 'center', backgroundColor: colors.tile },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    overflow: 'hidden',
    backgroundColor: colors.page,
  },
});
