import { useWindowDimensions } from 'react-native';
import { COLUMN_WIDTH } from '../styles/theme';

export const useColumnWidth = (): number => Math.min(useWindowDimensions().width, COLUMN_WIDTH);
