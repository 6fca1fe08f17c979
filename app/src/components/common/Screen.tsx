import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../../styles/theme';
import { OfflineBanner } from './OfflineBanner';

type Props = PropsWithChildren<{
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard: the place for the main button. */
  footer?: ReactNode;
  /** Scrolls, with margins and gaps, and keeps the focused field in view. */
  scroll?: boolean;
  /** Lets the content run under the status bar. */
  underStatusBar?: boolean;
  /** For a screen that shows the state of its own connection. */
  hideOffline?: boolean;
}>;

const ROOM_ABOVE_KEYBOARD = 96;

export function Screen({ header, footer, scroll, underStatusBar, hideOffline, children }: Props) {
  const insets = useSafeAreaInsets();
  const isInTabs = use(BottomTabBarHeightContext) !== undefined;
  const bottom = isInTabs ? 0 : insets.bottom;

  return (
    <View style={[styles.screen, { paddingTop: underStatusBar ? 0 : insets.top, paddingBottom: bottom }]}>
      {header}
      {!hideOffline && !underStatusBar && <OfflineBanner />}
      {scroll ? (
        <KeyboardAwareScrollView
          bottomOffset={ROOM_ABOVE_KEYBOARD}
          keyboardShouldPersistTaps="handled"
          style={styles.body}
          contentContainerStyle={styles.content}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {!hideOffline && underStatusBar && <OfflineBanner />}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottom }} style={styles.footer}>
          {footer}
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: space.lg, padding: space.lg, paddingTop: space.xs },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: colors.page,
  },
});
