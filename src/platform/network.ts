import { getNetworkStateAsync } from 'expo-network';

import type { Network } from '../services/phone';

export function createNetwork(): Network {
  return {
    async isConnected() {
      // If the state is unknown, the request decides.
      const { isConnected = true } = await getNetworkStateAsync();
      return isConnected;
    },
  };
}
