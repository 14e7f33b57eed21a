import { useEffect } from 'react';

import { useStores } from './useAppContext';
import { useTranslations } from './useTranslations';
import { showToast } from '../components/ui';

export function useStorageFailureToast(): void {
  const { storageFailureStore } = useStores();
  const message = useTranslations().connection.actionErrors.storageFailed;

  useEffect(
    () => storageFailureStore.subscribe(() => showToast({ tone: 'danger', message })),
    [storageFailureStore, message],
  );
}
