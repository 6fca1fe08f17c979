import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../contexts/ConnectionContext';
import { colors, radius, space } from '../../styles/theme';
import { Picture } from '../common/Picture';
import { WorkingVeil } from '../common/WorkingVeil';

type Props = {
  url: string | undefined;
  label: string;
  /** What is being done to the photo, which is blurred meanwhile. */
  work?: string;
};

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

        style={styles.picture}
      />
      {work !== undefined && <WorkingVeil text={work} />}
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
});
