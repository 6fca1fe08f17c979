import { CommonActions, useIsFocused, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { tryOnRequestSchema, type GarmentSource, type Take } from '#contract';
import { Screen } from '../components/common/Screen';
import { TabHeader } from '../components/common/TabHeader';
import { BodySlot } from '../components/tryOn/BodySlot';
import { GarmentSlot } from '../components/tryOn/GarmentSlot';
import { GarmentSourceSheet } from '../components/tryOn/GarmentSourceSheet';
import { GenerateButton } from '../components/tryOn/GenerateButton';
import { JobProgress } from '../components/tryOn/JobProgress';
import { PhotoTips } from '../components/tryOn/PhotoTips';
import { RecentLooks } from '../components/tryOn/RecentLooks';
import { Recognition } from '../components/tryOn/Recognition';
import { TryOnProblem } from '../components/tryOn/TryOnProblem';
import { useChosenGarment } from '../hooks/useChosenGarment';
import { usePhotoDrop } from '../hooks/usePhotoDrop';
import { useTryOnJob } from '../hooks/useTryOnJob';
import { showToast } from '../services/notices';
import { space } from '../styles/theme';
import type { LocalPhoto } from '../types/photo';

/** A garment to put in the slot, or `another` to ask for one. */
type Params = { garmentSource: GarmentSource; garmentRef: string; take?: Take } | { another: true };

export function TryOnScreen({ route: { params } }: StaticScreenProps<Params | undefined>) {
  const { t } = useTranslation(['tryOn', 'common']);
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [isChoosing, setChoosing] = useState(false);
  const garment = useChosenGarment();

  const job = useTryOnJob(({ id }) => {
    const open = () => navigation.navigate('Look', { id });
    setChoosing(false);
    if (navigation.isFocused()) open();
    else showToast({ message: t('job.ready'), action: { label: t('job.view'), onPress: open } });
  });

  function handlePhoto(photo: LocalPhoto) {
    setChoosing(false);
    job.clearFailure();
    garment.choosePhoto(photo);
  }
  const isDropTarget = usePhotoDrop(isFocused && !job.isBusy, handlePhoto);

  const takeParams = useEffectEvent((given: Params) => {
    const choice = tryOnRequestSchema.safeParse(given).data;
    if (!choice && !('another' in given)) return;
    job.clearFailure();
    if (choice) garment.choose(choice);
    else setChoosing(true);
    // Used up, so that a reload does not apply them again.
    navigation.dispatch(CommonActions.replaceParams({}));
  });
  useEffect(() => params && takeParams(params), [params]);

  return (
    <Screen scroll header={<TabHeader title={t('common:tabs.TryOn')} />}>
      <PhotoTips />
      <View style={styles.studio}>
        <View style={styles.slots}>
          <GarmentSlot
            garment={garment}
            isDropTarget={isDropTarget}
            disabled={job.isBusy}
            onPress={() => setChoosing(true)}
          />
          <BodySlot isWorking={job.isBusy} />
        </View>
        <Recognition garment={garment} disabled={job.isBusy} />
        <TryOnProblem garment={garment} job={job} onChooseAnother={() => setChoosing(true)} />
        {job.isBusy ? (
          <JobProgress stage={job.stage} isReconnecting={job.isReconnecting} />
        ) : (
          <GenerateButton
            isReady={garment.isReady}
            onGenerate={() => garment.choice && job.generate(garment.choice)}
          />
        )}
        <RecentLooks />
      </View>
      <GarmentSourceSheet visible={isChoosing} onClose={() => setChoosing(false)} onPhoto={handlePhoto} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  studio: { gap: space.sm },
  slots: { flexDirection: 'row', gap: space.md, marginBottom: space.xs },
});
