import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../contexts/ConnectionContext';
import { colors, radius, space } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Picture } from '../common/Picture';

type Props = {
  url: string | undefined;
  label: string;
  /** What is being done to the photo, which is blurred meanwhile. */
  work?: string;
};

const WORK_BLUR = 12;

export function PhotoStage({ url, label, work }: Props) {
  // Only the grid's size is sure to be on the device.
  const size = useIsOnline() ? 'medium' : 'thumb';

  return (
    <View style={styles.stage}>
      <Picture
        url={url}
        size={size}
        fit="contain"
        label={label}
        blurRadius={work ? WORK_BLUR : 0}
        style={styles.picture}
      />
      {work !== undefined && (
        <View role="status" style={styles.status}>
          <ActivityIndicator color={colors.onDark} aria-hidden />
          <AppText variant="label" color="onDark" style={styles.words}>
            {work}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    aspectRatio: 4 / 3,
    justifyContent: 'center',
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.tile,
    overflow: 'hidden',
  },
  picture: { flex: 1 },
  status: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '90%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.veil,
  },
  words: { flexShrink: 1 },
});
