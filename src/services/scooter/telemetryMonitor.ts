import { MAX_TELEMETRY_AGE_MS } from './safetyRules';
import type { ScooterConnection } from './scooterConnection';
import type { SessionStateStore } from './sessionState';
import { decodeTelemetryFrame } from './telemetryFrame';

const STALE_CONNECTION_TIMEOUT_MS = 5_000;

/** Writes each valid frame of `connection` to `store`. */
export function forwardTelemetry(connection: ScooterConnection, store: SessionStateStore): void {
  connection.subscribeToTelemetry((frame) => {
    const values = decodeTelemetryFrame(frame);
    if (!values) return;
    const ts = Date.now();
    store.setState({
      telemetry: { ...values, scooterId: connection.scooterId, ts },
      isTelemetryLive: true,
      lockState: { locked: values.locked, confirmedAt: ts },
    });
  });
  connection.signal.addEventListener('abort', () => store.setState({ isTelemetryLive: false }));
}

/** When frames stop, first marks the telemetry as stale and later closes `connection`. */
export function startTelemetryWatchdog(
  connection: ScooterConnection,
  store: SessionStateStore,
): void {
  let timer = setTimeout(markStale, MAX_TELEMETRY_AGE_MS);

  function markStale(): void {
    timer = setTimeout(() => connection.close(), STALE_CONNECTION_TIMEOUT_MS);
    store.setState({ isTelemetryLive: false });
  }

  const unsubscribe = store.subscribe((state, previousState) => {
    if (state.telemetry === previousState.telemetry) return;
    clearTimeout(timer);
    timer = setTimeout(markStale, MAX_TELEMETRY_AGE_MS);
  });
  connection.signal.addEventListener('abort', () => {
    clearTimeout(timer);
    unsubscribe();
  });
}
