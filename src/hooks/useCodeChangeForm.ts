import { useState } from 'react';

import { useServices } from './useAppContext';
import { useSession, useSessionState } from './useSession';
import { useTranslations } from './useTranslations';
import { showToast } from '../components/ui';
import { getActionErrorMessage } from '../i18n/actionErrorMessage';
import {
  type CodeChange,
  isValidAccessCode,
  validateCodeChange,
} from '../services/scooter/accessCode';
import { type ActionErrorCode, isOutcomeUnknown } from '../services/scooter/actionResult';
import { getRemainingAttemptCount } from '../services/scooter/lockout';

export type CodeField = keyof CodeChange;

/** `unconfirmed`: the reply was lost, and the next connection finds out which code is valid. */
type SubmissionStatus = 'editing' | 'submitting' | 'wrongCode' | 'unconfirmed' | 'changed';

interface CodeChangeForm {
  values: CodeChange;
  status: SubmissionStatus;
  setValue: (field: CodeField, value: string) => void;
  getErrorMessage: (field: CodeField) => string | null;
  submitForm: () => Promise<void>;
}

export function useCodeChangeForm(): CodeChangeForm {
  const translations = useTranslations();
  const { haptics } = useServices();
  const session = useSession();
  const remainingCount = useSessionState((state) => getRemainingAttemptCount(state.authAttempts));
  const [values, setValues] = useState({ currentCode: '', newCode: '', repeatedCode: '' });
  const [status, setStatus] = useState<SubmissionStatus>('editing');
  const [showsAllErrors, setShowsAllErrors] = useState(false);
  const errors = validateCodeChange(values);

  function setValue(field: CodeField, value: string): void {
    setValues((previousValues) => ({ ...previousValues, [field]: value }));
    setShowsAllErrors(false);
    if (field === 'currentCode' && status === 'wrongCode') setStatus('editing');
  }

  /** A field that is still being typed has no error until the rider submits. */
  function getErrorMessage(field: CodeField): string | null {
    if (field === 'currentCode' && status === 'wrongCode') {
      return translations.codeEntry.wrongCode(remainingCount);
    }
    const error = errors[field];
    const isVisible = showsAllErrors || isValidAccessCode(values[field]);
    return error && isVisible ? translations.changeCode.errors[error] : null;
  }

  function handleFailure(err: ActionErrorCode): void {
    if (err === 'BAD_CODE') {
      setValues({ ...values, currentCode: '' });
      setStatus(session?.getLockoutRemainingMs() ? 'editing' : 'wrongCode');
    } else if (isOutcomeUnknown(err)) {
      setStatus('unconfirmed');
    } else {
      setStatus('editing');
      showToast({ tone: 'danger', message: getActionErrorMessage(err, translations) });
    }
  }

  async function submitForm(): Promise<void> {
    if (!session || status === 'submitting') return;
    if (Object.keys(errors).length > 0) return setShowsAllErrors(true);

    setStatus('submitting');
    const result = await session.changeCode(values);
    haptics.playFeedback(result.ok ? 'success' : 'error');
    if (!result.ok) return handleFailure(result.err);

    setStatus('changed');
    showToast({ tone: 'success', message: translations.changeCode.success });
  }

  return { values, status, setValue, getErrorMessage, submitForm };
}
