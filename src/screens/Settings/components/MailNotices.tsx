import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { useShowAlert } from '../../../contexts/AlertContext';
import { useAction } from '../../../hooks/useAction';
import { useAdministration, useMailQueue } from '../../../queries/staff';
import { releaseHeldMail } from '../../../services/api/staff';

/** Tells an admin when the server cannot send email, or holds some after a restore. */
export function MailNotices(): ReactElement | null {
  const { t } = useTranslation();
  const showAlert = useShowAlert();
  const administer = useAdministration();
  const queue = useMailQueue().data;
  const release = useAction(async () => {
    const isConfirmed = await showAlert({
      title: t('settings.mail.releaseTitle'),
      message: t('settings.mail.releaseMessage'),
      confirmLabel: t('settings.mail.release'),
    });
    if (isConfirmed) {
      await administer(releaseHeldMail);
    }
  });
  if (!queue) {
    return null;
  }
  return (
    <>
      {!queue.isConfigured && <Notice tone="warning" message={t('settings.mail.notConfigured')} />}
      {queue.delayedCount > 0 && (
        <Notice
          tone="warning"
          message={t('settings.mail.delayed', { count: queue.delayedCount })}
        />
      )}
      {queue.heldCount > 0 && (
        <Notice
          tone="warning"
          message={t('settings.mail.held', { count: queue.heldCount })}
          action={
            <Button label={t('settings.mail.release')} variant="text" onPress={release.run} />
          }
        />
      )}
    </>
  );
}
