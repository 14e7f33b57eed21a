import { useServices } from './useAppContext';
import { useTranslations } from './useTranslations';
import { showToast } from '../components/ui';
import { getActionErrorMessage } from '../i18n/actionErrorMessage';
import type { ActionErrorCode } from '../services/scooter/actionResult';

/** Returns a function that reports a failed action with haptic feedback and a toast. */
export function useActionErrorFeedback(): (err: ActionErrorCode) => void {
  const translations = useTranslations();
  const { haptics } = useServices();

  return (err) => {
    haptics.playFeedback('error');
    showToast({ tone: 'danger', message: getActionErrorMessage(err, translations) });
  };
}
