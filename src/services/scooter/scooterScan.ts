import { parseLocalName, type AdvertisedIdentity } from './localName';
import type { Advertisement, LinkErrorKind, ScooterLink } from './scooterLink';
import type { Timestamp } from '../../types/scooter';
import type { Unsubscribe } from '../../types/subscription';

const ADVERTISEMENT_TIMEOUT_MS = 6_000;
const REFRESH_INTERVAL_MS = 1_000;
/** Each threshold that the RSSI reaches adds one level to the lowest level, 1. */
const SIGNAL_THRESHOLDS_DBM = [-82, -72, -62];

export const MAX_SIGNAL_LEVEL = SIGNAL_THRESHOLDS_DBM.length + 1;

export interface NearbyScooter extends AdvertisedIdentity {
  id: string;
  signalLevel: number;
}

export type ScanState =
  | { status: 'scanning'; scooters: NearbyScooter[] }
  /** No scooter has advertised for a while. The scan goes on. */
  | { status: 'empty' }
  | { status: 'failed'; errorKind: LinkErrorKind };

function getSignalLevel(rssi: number): number {
  return 1 + SIGNAL_THRESHOLDS_DBM.filter((threshold) => rssi >= threshold).length;
}

/** Reports scooters in discovery order: a new one at once, other changes once a second. */
export function scanForScooters(
  link: ScooterLink,
  onChange: (state: ScanState) => void,
): Unsubscribe {
  const startedAt = Date.now();
  const entries = new Map<string, { scooter: NearbyScooter; advertisedAt: Timestamp }>();

  function publishState(): void {
    const expiryTime = Date.now() - ADVERTISEMENT_TIMEOUT_MS;
    for (const [id, { advertisedAt }] of entries) {
      if (advertisedAt <= expiryTime) entries.delete(id);
    }
    const scooters = Array.from(entries.values(), (entry) => entry.scooter);
    const isEmpty = scooters.length === 0 && startedAt <= expiryTime;
    onChange(isEmpty ? { status: 'empty' } : { status: 'scanning', scooters });
  }

  function recordAdvertisement({ scooterId, localName, rssi }: Advertisement): void {
    const identity = parseLocalName(localName);
    if (!identity) return;
    const isNew = !entries.has(scooterId);
    const scooter = { ...identity, id: scooterId, signalLevel: getSignalLevel(rssi) };
    entries.set(scooterId, { scooter, advertisedAt: Date.now() });
    if (isNew) publishState();
  }

  const refreshTimer = setInterval(publishState, REFRESH_INTERVAL_MS);
  const stopScan = link.scan({
    onAdvertisement: recordAdvertisement,
    onError(error) {
      clearInterval(refreshTimer);
      onChange({ status: 'failed', errorKind: error.kind });
    },
  });

  return () => {
    clearInterval(refreshTimer);
    stopScan();
  };
}
