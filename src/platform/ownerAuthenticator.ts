import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { OwnerAuthenticator } from '../services/phone';

export function createOwnerAuthenticator(): OwnerAuthenticator {
  return {
    async authenticateOwner(promptMessage, cancelLabel) {
      if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';
      const { success } = await authenticateAsync({ promptMessage, cancelLabel });
      return success ? 'authenticated' : 'rejected';
    },
  };
}
