import { useEffect } from 'react';

import { announceMessage } from '../utils/announceMessage';

/** Has the screen reader speak `message` on mount and whenever it changes. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}
