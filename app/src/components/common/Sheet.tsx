import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useRef, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDismissKey } from '../../hooks/useDismissKey';
import { colors, radius, space } from '../../styles/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

type Props = PropsWithChildren<{
  visible: boolean;
  onClose: () => void;
  title: string;
  /** Leaves the screen undimmed, where the sheet changes what is behind it. */
  clear?: boolean;
  /** Takes most of the screen, for children that bring their own `BottomSheetFlatList`. */
  tall?: boolean;
}>;

const SLIDE = { duration: 240 };
const TALL = ['75%'];

const backdrop = (opacity: number) =>
  function Backdrop(props: BottomSheetBackdropProps) {
    return (
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={opacity}
        accessible={false}
      />
    );
  };
const DimBackdrop = backdrop(0.25);
const ClearBackdrop = backdrop(0.01);

/** A bottom sheet as tall as its content, which scrolls once it fills the screen. */
export function Sheet({ visible, onClose, title, clear, tall, children }: Props) {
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

  function handleDismiss() {
    if (!isPresented.current) return;
    isPresented.current = false;
    onClose();
  }

  const dialog = (
    <View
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
      backdropComponent={clear ? ClearBackdrop : DimBackdrop}
      backgroundStyle={[styles.background, clear && styles.outlined]}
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
  outlined: { borderWidth: StyleSheet.hairlineWidth, borderColor: colors.divider },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.md },
  tall: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -10, marginBottom: -space.xs },
  title: { flex: 1 },
});
