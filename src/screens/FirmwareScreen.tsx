import { type ReactElement, useEffect } from 'react';

import { CheckStatus } from '../components/firmware/CheckStatus';
import { UpdateOffer } from '../components/firmware/UpdateOffer';
import { UpdateProgress } from '../components/firmware/UpdateProgress';
import { UpdateResult } from '../components/firmware/UpdateResult';
import { useFirmwareState } from '../hooks/useFirmware';
import { useActiveScooter } from '../hooks/useSession';
import { getOfferedRelease } from '../services/firmware/releaseCheck';
import { isJobRunning } from '../services/firmware/updateJob';

export function FirmwareScreen(): ReactElement | null {
  const scooter = useActiveScooter();
  const check = useFirmwareState((state) => state.check);
  const job = useFirmwareState((state) => state.job);
  const startMonitoring = useFirmwareState((state) => state.startMonitoring);

  useEffect(() => startMonitoring(), [startMonitoring, scooter?.id]);

  if (!scooter) return null;
  if (isJobRunning(job)) return <UpdateProgress job={job} />;
  if (job) return <UpdateResult job={job} />;

  const release = check && getOfferedRelease(check, scooter);
  return release ? (
    <UpdateOffer installedVersion={scooter.firmwareVersion} check={check} release={release} />
  ) : (
    <CheckStatus installedVersion={scooter.firmwareVersion} check={check} />
  );
}
