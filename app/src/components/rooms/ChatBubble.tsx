import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../styles/theme';
import type { ChatLine } from '../../utils/chatLines';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';
import { ObjectPicture } from './ObjectPicture';
import { TILE } from './TrayTile';

type Props = {
  line: ChatLine;
  isMine: boolean;
  showsName: boolean;
  onRetry?: () => void;
  onReport: () => void;
};

export function ChatBubble({ line, isMine, showsName, onRetry, onReport }: Props) {
  const { t, i18n } = useTranslation('rooms');
  const time = new Date(line.createdAt).toLocaleTimeString(i18n.language, {
    hour: 'numeric',
    minute: '2-digit',
  });

  return (
    <View testID="chat-message" style={[styles.line, isMine && styles.myLine]}>
      <View style={[styles.bubble, isMine && styles.myBubble]}>
        {showsName && (
          <AppText variant="caption" color="muted" numberOfLines={1}>
            {line.user.name}
          </AppText>
        )}
        {line.attachment && <ObjectPicture of={line.attachment} style={TILE} />}
        <View style={styles.words}>
          <AppText selectable style={styles.text}>
            {line.text}
          </AppText>
          {line.status !== 'refused' && (
            <AppText variant="caption" color="muted" style={styles.time}>
              {line.status === 'sent' ? time : t('chat.sending')}
            </AppText>
          )}
        </View>
        {line.status === 'refused' && (
          <Touchable disabled={!onRetry} onPress={onRetry} hitSlop={space.lg}>
            <AppText variant="caption" color="danger">
              {t('chat.notSent')}
            </AppText>
          </Touchable>
        )}
      </View>
      {!isMine && <IconButton icon="more-vert" color="faint" label={t('chat.report')} onPress={onReport} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.lg, paddingVertical: 2 },
  myLine: { justifyContent: 'flex-end' },
  bubble: {
    maxWidth: '85%',
    gap: 2,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.tile,
  },
  myBubble: { backgroundColor: colors.accentSoft },
  words: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: space.sm },
  text: { maxWidth: '100%' },
  time: { marginLeft: 'auto' },
});
