import { useEffect, useSyncExternalStore } from 'react';
import { AccessibilityInfo, AppState, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';
import { expireToast, takeToastAction, toastStore, type Toast } from '../../services/notices';
import { colors, radius, space, TEXT_SCALE, TOUCH_SIZE } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ABOVE_TAB_BAR = 80;
const BELOW_HEADER = 64;
const BETWEEN_HEADER_BUTTONS = { left: TOUCH_SIZE + space.sm, right: TOUCH_SIZE + space.sm };

/** Undo lies within the thumb's reach, and an error has room to explain. News covers only the screen's title. */
function placeFor({ action, tone }: Toast, { top, bottom }: EdgeInsets): ViewStyle {
  if (action?.isUndo) return { bottom: bottom + ABOVE_TAB_BAR };
  return tone === 'error' ? { top: top + BELOW_HEADER } : { top: top + space.xs, ...BETWEEN_HEADER_BUTTONS };
}

/** Draws the toast that `showToast` is showing. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const toast = useSyncExternalStore(toastStore.subscribe, toastStore.get);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    // Timers stop in the background, so a deletion that waits on its toast is made final on the way there.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background' && toast.onExpire) expireToast();
    });
    return () => subscription.remove();
  }, [toast]);

  return (
    <View aria-live="polite" style={[styles.place, toast && placeFor(toast, insets)]}>
      {toast && (
        <Animated.View
          key={toast.message}
          entering={FadeInDown.duration(180)}
          testID="toast"
          style={[styles.toast, !toast.action && styles.compact]}
        >
          {toast.tone === 'error' && <Icon name="error-outline" size={20} color="accent" />}
          <AppText
            variant="small"
            color="onDark"
            maxFontSizeMultiplier={TEXT_SCALE.box}
            style={styles.message}
          >
            {toast.message}
          </AppText>
          {toast.action && (
            <Touchable onPress={takeToastAction} style={styles.action}>
              <AppText variant="label" maxFontSizeMultiplier={TEXT_SCALE.box} color="accent">
                {toast.action.label}
              </AppText>
            </Touchable>
          )}
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: space.lg, right: space.lg, pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.chip,
    pointerEvents: 'box-none',
  },
  compact: { alignSelf: 'center', maxWidth: '100%' },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: space.md, pointerEvents: 'none' },
  action: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, alignItems: 'flex-end', justifyContent: 'center' },
});
