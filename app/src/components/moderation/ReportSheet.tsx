import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { REPORT_REASONS, type Member, type ReportReason, type ReportRequest } from '#contract';
import { useReport, useSetBlocked } from '../../hooks/useModeration';
import { confirm, showToast } from '../../services/notices';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { OptionRow } from '../common/OptionRow';
import { Sheet } from '../common/Sheet';

/** With no `content`, the sheet only offers to block. */
export type ReportSubject = {
  author: Pick<Member, 'id' | 'handle'>;
  content?: Omit<ReportRequest, 'reason'>;
};

type Props = PropsWithChildren<{
  subject: ReportSubject | null;
  onClose: () => void;
  onBlocked?: () => void;
}>;

/** Reports something, or blocks its author. Children are further rows, shown first. */
export function ReportSheet({ subject, onClose, onBlocked, children }: Props) {
  const { t } = useTranslation('setCard');
  const report = useReport();
  const setBlocked = useSetBlocked();

  // The last subject stays on the sheet while it slides away.
  const [shown, setShown] = useState({ subject, isOpen: false, isAskingWhy: false });
  if (Boolean(subject) !== shown.isOpen) {
    setShown(subject ? { subject, isOpen: true, isAskingWhy: false } : { ...shown, isOpen: false });
  }
  if (!shown.subject) return null;
  const { author, content } = shown.subject;
  const { id, handle } = author;

  function handleReport(reason: ReportReason) {
    if (!content) return;
    const onSuccess = () => {
      onClose();
      showToast({ message: t('safety.reported') });
    };
    report.mutate({ ...content, reason }, { onSuccess });
  }

  async function handleBlock() {
    onClose();
    const question = { title: t('safety.blockQuestion', { handle }), message: t('safety.blockEffect') };
    if (!(await confirm({ ...question, confirmLabel: t('safety.blockConfirm'), destructive: true }))) return;
    const onSuccess = () => {
      showToast({ message: t('safety.blocked', { handle }) });
      onBlocked?.();
    };
    setBlocked.mutate({ id, blocked: true }, { onSuccess });
  }

  return (
    <Sheet
      visible={shown.isOpen}
      onClose={onClose}
      title={shown.isAskingWhy ? t('safety.why') : `@${handle}`}
    >
      {shown.isAskingWhy ? (
        <>
          <AppText variant="small" color="muted">
            {t('safety.anonymous', { handle })}
          </AppText>
          {REPORT_REASONS.map((reason) => (
            <Button
              key={reason}
              variant="secondary"
              label={t(`safety.reason.${reason}`)}
              loading={report.isPending && report.variables.reason === reason}
              onPress={() => handleReport(reason)}
            />
          ))}
        </>
      ) : (
        <>
          {children}
          {content && (
            <OptionRow
              icon="outlined-flag"
              title={t(`safety.report.${content.target}`)}
              onPress={() => setShown({ ...shown, isAskingWhy: true })}
            />
          )}
          <OptionRow
            destructive
            icon="block"
            title={t('safety.block', { handle })}
            onPress={() => void handleBlock()}
          />
        </>
      )}
    </Sheet>
  );
}
