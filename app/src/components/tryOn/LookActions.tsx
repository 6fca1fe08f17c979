import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSaveLook } from '../../hooks/useSaveLook';
import { showToast } from '../../services/notices';
import { downloadPicture } from '../../services/pictureFiles';
import { space } from '../../styles/theme';
import type { Look } from '../../types/tryOn';
import { lookFileName } from '../../utils/lookFileName';
import { Button } from '../common/Button';
import { RoundAction } from './RoundAction';
import { ShareSheet } from './ShareSheet';
import { WornPieces } from './WornPieces';

type Props = { look: Look; onAdjustFit: () => void };

export function LookActions({ look, onAdjustFit }: Props) {
  const { t } = useTranslation(['tryOn', 'common', 'errors']);
  const navigation = useNavigation();
  const save = useSaveLook();
  const [isSharing, setSharing] = useState(false);
  const name = lookFileName(look);

  const handleSave = () => save.mutate({ name, makeFile: () => downloadPicture(look.resultUrl, name) });
  const handleFit = () =>
    look.beforeUrl ? onAdjustFit() : showToast({ message: t('errors:body_photo_gone') });
  const handleAnother = () =>
    navigation.navigate('Home', { screen: 'TryOn', params: { another: true } }, { pop: true });

  return (
    <View style={styles.panel}>
      <WornPieces tryOn={look} />
      <View style={styles.actions}>
        <RoundAction
          icon="file-download"
          label={t('common:actions.save')}
          loading={save.isPending}
          onPress={handleSave}
        />
        <RoundAction
          icon="add-photo-alternate"
          label={t('look.post')}
          onPress={() => navigation.navigate('ComposePost', { gallery: 'tryon', refId: look.id })}
        />
        <RoundAction
          icon="forum"
          label={t('look.send')}
          onPress={() => navigation.navigate('SendToRoom', { refType: 'tryon', refId: look.id })}
        />
        <RoundAction icon="tune" label={t('fit.title')} onPress={handleFit} />
      </View>
      <View style={styles.buttons}>
        <Button variant="secondary" label={t('look.another')} onPress={handleAnother} style={styles.button} />
        <Button
          icon="ios-share"
          label={t('common:actions.share')}
          onPress={() => setSharing(true)}
          style={styles.button}
        />
      </View>
      <ShareSheet look={look} visible={isSharing} onClose={() => setSharing(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.md, paddingVertical: space.md },
  actions: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.sm },
  buttons: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.lg },
  button: { flex: 1, paddingHorizontal: space.sm },
});
