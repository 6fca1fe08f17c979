import { useTranslation } from 'react-i18next';
import type { TryOn } from '#contract';
import type { ChosenGarment } from '../../hooks/useChosenGarment';
import type { TryOnJob } from '../../hooks/useTryOnJob';
import { codeText, errorText } from '../../services/errors';
import { Notice } from '../common/Notice';

type Props = { garment: ChosenGarment; job: TryOnJob; onChooseAnother: () => void };

/** Why the garment or the job did not work, and what became of the credits. */
export function TryOnProblem({ garment, job, onChooseAnother }: Props) {
  const { t } = useTranslation(['tryOn', 'common']);

  function describeRefund({ usedFreeTry, costCredits }: TryOn) {
    if (usedFreeTry) return t('job.freeTryBack');
    return costCredits > 0 ? t('job.creditsBack', { credits: costCredits }) : t('job.failed');
  }

  if (garment.error) {
    const action = garment.recover
      ? { label: t('common:actions.retry'), onPress: garment.recover }
      : { label: t('garment.another'), onPress: onChooseAnother };
    return <Notice message={errorText(garment.error)} action={action} />;
  }
  if (job.failed) return <Notice title={describeRefund(job.failed)} message={codeText(job.failed.error)} />;
  return job.refusal && <Notice message={errorText(job.refusal)} />;
}
