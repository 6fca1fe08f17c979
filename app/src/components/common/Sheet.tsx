import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useRef, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDismissKey } from '../../hooks/useDismissKey';
import { colors, radius, space } from '../../styles/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

type Props = PropsWithChildren<{
  visible: boolean;
  onClose: () => void;
  title: string;
  /** Takes most of the screen, for children that bring their own `BottomSheetFlatList`. */
  tall?: boolean;
}>;

const SLIDE = { duration: 240 };
const TALL = ['75%'];

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.25}
      accessible={false}
    />
  );
}

/** In a browser the Tab key then goes on into the sheet, not through the page behind it. */
function takeFocus(view: View | null) {
  if (Platform.OS !== 'web' || !view) return;
  const element = view as unknown as HTMLElement;
  if (!element.contains(document.activeElement)) element.focus({ preventScroll: true });
}

/** A bottom sheet as tall as its content, which scrolls once it fills the screen. */
export function Sheet({ visible, onClose, title, tall, children }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // The sheet is drawn outside the navigator, so its content is handed this screen's navigation.
  const navigation = use(NavigationContext);
  const modal = useRef<BottomSheetModal>(null);
  const isPresented = useRef(false);

  useEffect(() => {
    if (visible) modal.current?.present();
    else if (isPresented.current) modal.current?.dismiss();
    isPresented.current = visible;
  }, [visible]);

  useDismissKey(visible, onClose);
  // Left open, it would lie over the next screen.
  useEffect(
    () => (visible ? navigation?.addListener('blur', onClose) : undefined),
    [visible, navigation, onClose],
  );

  function handleDismiss() {
    if (!isPresented.current) return;
    isPresented.current = false;
    onClose();
  }

  const dialog = (
    <View
      ref={takeFocus}
      tabIndex={-1}
      role="dialog"
      aria-modal
      aria-label={title}
      style={[styles.content, tall && styles.tall, { paddingBottom: insets.bottom + space.lg }]}
    >
      <View style={styles.header}>
        <AppText variant="heading" role="heading" style={styles.title}>
          {title}
        </AppText>
        <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
      </View>
      <NavigationContext value={navigation}>{children}</NavigationContext>
    </View>
  );

  return (
    <BottomSheetModal
      ref={modal}
      onDismiss={handleDismiss}
      stackBehavior="push"
      snapPoints={tall ? TALL : undefined}
      enableDynamicSizing={!tall}
      topInset={insets.top + space.xl}
      animationConfigs={SLIDE}
      accessible={false}
      handleComponent={null}
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      keyboardBlurBehavior="restore"
    >
      {tall ? (
        dialog
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">{dialog}</BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.page,
  },
  content: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  tall: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -10, marginBottom: -space.xs },
  title: { flex: 1 },
});
