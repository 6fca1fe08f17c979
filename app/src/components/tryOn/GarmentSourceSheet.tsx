import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { usePickPhoto } from '../../hooks/usePickPhoto';
import { colors, radius, space } from '../../styles/theme';
import type { LocalPhoto, PhotoOrigin } from '../../types/photo';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { OptionRow } from '../common/OptionRow';
import { Sheet } from '../common/Sheet';
import { Touchable } from '../common/Touchable';

type Props = { visible: boolean; onClose: () => void; onPhoto: (photo: LocalPhoto) => void };

const hasMouse = Platform.OS === 'web' && window.matchMedia('(pointer: fine)').matches;

export function GarmentSourceSheet({ visible, onClose, onPhoto }: Props) {
  const { t } = useTranslation('tryOn');
  const navigation = useNavigation();
  const pickPhoto = usePickPhoto();

  async function handlePhoto(origin: PhotoOrigin) {
    onClose();
    const photo = await pickPhoto(origin);
    if (photo) onPhoto(photo);
  }

  function handleOwn(screen: 'PickItem' | 'PickOutfit') {
    onClose();
    navigation.navigate(screen);
  }

  return (
    <Sheet visible={visible} onClose={onClose} title={t('source.title')}>
      <View style={styles.pair}>
        <View style={styles.library}>
          <OptionRow
            icon="photo-library"
            title={t('source.photo')}
            detail={t('source.photoDetail')}
            onPress={() => void handlePhoto('library')}
          />
        </View>
        <Touchable onPress={() => void handlePhoto('camera')} style={styles.camera}>
          <Icon name="photo-camera" />
          <AppText variant="caption">{t('source.camera')}</AppText>
        </Touchable>
      </View>
      <OptionRow
        icon="checkroom"
        title={t('source.item')}
        detail={t('source.itemDetail')}
        onPress={() => handleOwn('PickItem')}
      />
      <OptionRow
        icon="style"
        title={t('source.outfit')}
        detail={t('source.outfitDetail')}
        onPress={() => handleOwn('PickOutfit')}
      />
      {hasMouse && (
        <AppText variant="caption" color="muted" centered>
          {t('source.paste')}
        </AppText>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.sm },
  library: { flex: 1 },
  camera: {
    minWidth: 76,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.accentSoft,
  },
});
