import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { OwnerAuthenticator } from '../services/phone';

export function createOwnerAuthenticator(): OwnerAuthenticator {
  return {
    async authenticateOwner(promptMessage) {
      if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';
      const { success } = await authenticateAsync({ promptMessage });
      return success ? 'authenticated' : 'rejected';
    },
  };
}
