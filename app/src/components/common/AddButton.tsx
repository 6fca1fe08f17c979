import { StyleSheet } from 'react-native';
import { space } from '../../styles/theme';
import { IconButton } from './IconButton';

type Props = { label: string; onPress: () => void };

const SIZE = 56;

/** What a list leaves free under its last row. */
export const ADD_BUTTON_SPACE = SIZE + 2 * space.lg;

export function AddButton({ label, onPress }: Props) {
  return <IconButton icon="add" fill="accent" label={label} onPress={onPress} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.2)',
  },
});
