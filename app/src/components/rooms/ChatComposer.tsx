import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Composer } from 'react-native-gifted-chat';
import { fitsLimit, TEXT_LIMITS } from '#contract';
import { colors, fonts, radius, space, TOUCH_SIZE } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

type Props = { enabled: boolean; onSend: (text: string) => void };

/** Keeps what was typed through a loss of connection, and past the limit. */
export function ChatComposer({ enabled, onSend }: Props) {
  const { t } = useTranslation('rooms');
  const [typed, setTyped] = useState('');
  const text = typed.trim();
  const isTooLong = !fitsLimit(text, TEXT_LIMITS.message);
  const canSend = enabled && text !== '' && !isTooLong;

  function handleSend() {
    if (!canSend) return;
    onSend(text);
    setTyped('');
  }

  return (
    <View style={styles.composer}>
      {isTooLong && (
        <AppText variant="caption" color="danger" role="alert">
          {t('message_too_long', { ns: 'errors', max: TEXT_LIMITS.message })}
        </AppText>
      )}
      <View style={styles.row}>
        <Composer
          text={typed}
          textInputProps={{
            placeholder: t('chat.placeholder'),
            placeholderTextColor: colors.muted,
            editable: enabled,
            multiline: false,
            returnKeyType: 'send',
            submitBehavior: 'submit',
            // react-native-web reads this older prop in place of `submitBehavior`.
            blurOnSubmit: false,
            onChange: undefined,
            onChangeText: setTyped,
            onSubmitEditing: handleSend,
            style: styles.input,
          }}
        />
        <IconButton
          icon="send"
          label={t('chat.send')}
          fill={canSend ? 'accent' : 'tile'}
          disabled={!canSend}
          onPress={handleSend}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  input: {
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    fontFamily: fonts.regular,
    color: colors.ink,
    backgroundColor: colors.tile,
  },
});
