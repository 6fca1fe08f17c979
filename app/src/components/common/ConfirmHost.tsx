import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { questionStore } from '../../services/notices';
import { colors, radius, space } from '../../styles/theme';
import { AppText } from './AppText';
import { Button } from './Button';

/** Draws the question that `confirm` or `choose` is asking. */
export function ConfirmHost() {
  const { t } = useTranslation();
  const question = useSyncExternalStore(questionStore.subscribe, questionStore.get);
  if (!question) return null;

  const { title, message, confirmLabel, otherLabel, cancelLabel, destructive, answer } = question;
  const handleCancel = () => answer('cancel');

  return (
    <Modal transparent statusBarTranslucent animationType="fade" onRequestClose={handleCancel}>
      <View style={styles.scrim}>
        <Pressable accessible={false} tabIndex={-1} onPress={handleCancel} style={StyleSheet.absoluteFill} />
        <View role="alertdialog" aria-label={title} style={styles.dialog}>
          <AppText variant="heading">{title}</AppText>
          {message !== undefined && <AppText color="muted">{message}</AppText>}
          <View style={styles.buttons}>
            <Button
              label={confirmLabel}
              variant={destructive ? 'danger' : 'primary'}
              onPress={() => answer('confirm')}
            />
            {otherLabel !== undefined && (
              <Button label={otherLabel} variant="secondary" onPress={() => answer('other')} />
            )}
            <Button label={cancelLabel ?? t('actions.cancel')} variant="plain" onPress={handleCancel} />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    gap: space.sm,
    padding: space.xl,
    paddingBottom: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.page,
  },
  buttons: { gap: space.sm, marginTop: space.md },
});
