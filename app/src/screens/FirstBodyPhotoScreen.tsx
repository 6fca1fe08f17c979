import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { BodyPhotoStep } from '../components/tryOn/BodyPhotoStep';
import { useSession } from '../contexts/SessionContext';
import { space } from '../styles/theme';

export function FirstBodyPhotoScreen() {
  const { t } = useTranslation('tryOn');
  const { leaveBodyPhoto } = useSession();

  const header = (
    <View style={styles.header}>
      <AppText variant="title" role="heading" style={styles.title}>
        {t('body.title')}
      </AppText>
      <Button small variant="plain" label={t('body.skip')} onPress={leaveBodyPhoto} />
    </View>
  );
  return <BodyPhotoStep header={header} onAccepted={leaveBodyPhoto} />;
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    paddingVertical: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  title: { flex: 1 },
});
