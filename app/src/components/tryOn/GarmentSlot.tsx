import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { ChosenGarment } from '../../hooks/useChosenGarment';
import { colors } from '../../styles/theme';
import { Collage } from '../common/Collage';
import { Picture } from '../common/Picture';
import { WorkingVeil } from '../common/WorkingVeil';
import { Slot } from './Slot';

type Props = { garment: ChosenGarment; isDropTarget: boolean; disabled: boolean; onPress: () => void };

export function GarmentSlot({ garment, isDropTarget, disabled, onPress }: Props) {
  const { t } = useTranslation('tryOn');
  const { choice, reading, photoUrl, uploadProgress, isWorking } = garment;
  const isEmpty = !choice && !photoUrl;
  const label = t(isEmpty ? 'garment.choose' : 'garment.change');
  const progress =
    uploadProgress === undefined
      ? t('garment.cutting')
      : t('uploading', { percent: Math.round(uploadProgress * 100) });

  const prompt = isDropTarget
    ? ({ icon: 'file-download', text: t('garment.drop') } as const)
    : isEmpty
      ? ({ icon: 'add', text: label } as const)
      : undefined;

  return (
    <Slot
      title={t('garment.title')}
      label={label}
      prompt={prompt}
      highlighted={isDropTarget}
      working={isWorking}
      disabled={disabled}
      onPress={onPress}
    >
      {reading ? (
        <Collage pieces={reading.pieces} style={styles.collage} />
      ) : (
        <Picture url={photoUrl} size="thumb" style={StyleSheet.absoluteFill} />
      )}
      {isWorking && (photoUrl ? <WorkingVeil text={progress} /> : <ActivityIndicator color={colors.muted} />)}
    </Slot>
  );
}

const styles = StyleSheet.create({ collage: { position: 'absolute', width: '100%' } });
