import type { ReactElement } from 'react';

import {
  useConnectionStatus,
  type DisplayedConnectionStatus,
} from '../../hooks/useConnectionStatus';
import { useTranslations } from '../../hooks/useTranslations';
import type { Tone } from '../../theme';
import { Badge } from '../ui';

const STATUS_TONES: Record<DisplayedConnectionStatus, Tone> = {
  connected: 'success',
  stale: 'warning',
  connecting: 'warning',
  reconnecting: 'warning',
  codeRequired: 'warning',
  disconnected: 'neutral',
};

export function ConnectionBadge(): ReactElement {
  const { connection } = useTranslations();
  const status = useConnectionStatus();

  return <Badge hasDot tone={STATUS_TONES[status]} label={connection.statuses[status]} />;
}
