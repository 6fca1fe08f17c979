import type { ImageProps } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SetCard } from '#contract';
import { colors } from '../../styles/theme';
import { Picture } from '../common/Picture';
import { TartanCover } from './TartanCover';

type Props = Pick<ImageProps, 'transition'> & { card: SetCard };

export function Cover({ card, ...picture }: Props) {
  const { t } = useTranslation('setCard');
  if (!card.user.coverUrl) return <TartanCover palette={card.palette} />;
  return (
    <Picture
      url={card.user.coverUrl}
      size="medium"
      thumbhash={card.coverThumbhash}
      label={t('cover.title')}
      style={styles.picture}
      {...picture}
    />
  );
}

const styles = StyleSheet.create({ picture: { flex: 1, backgroundColor: colors.tile } });
