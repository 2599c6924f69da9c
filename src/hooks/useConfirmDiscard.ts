import { useTranslation } from 'react-i18next';
import { useShowAlert } from '../contexts/AlertContext';

/** Returns a function that asks before unsaved input is dropped. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const showAlert = useShowAlert();
  return () =>
    showAlert({
      title: t('form.discardTitle'),
      message: t('form.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('form.keepEditing'),
      isDestructive: true,
    });
}
