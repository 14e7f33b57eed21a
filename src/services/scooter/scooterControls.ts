import type { ActionResult } from './actionResult';
import { getFreshTelemetry, getLockRefusal, isAcknowledgementFresh } from './safetyRules';
import { REPLY_TIMEOUT_MS, type ScooterConnection, type SendCommand } from './scooterConnection';
import type { SessionStateStore, SettingName, SettingValues } from './sessionState';
import { createSettingCommand, UNSUPPORTED_SETTINGS } from './settingCommands';
import type { RideSettings, Telemetry, Timestamp } from '../../types/scooter';
import { waitForState } from '../../utils/waitForState';

type RiderTask = (sendCommand: SendCommand, telemetry: Telemetry) => Promise<ActionResult>;

/** The only way to lock a scooter or change its settings. It enforces the safety rules. */
export class ScooterControls {
  private acknowledgedAt: Timestamp | null = null;
  private readonly latestWrites = new Map<SettingName, Promise<ActionResult>>();

  constructor(
    private readonly store: SessionStateStore,
    private readonly getConnection: () => ScooterConnection | null,
  ) {}

  /** While the scooter rolls slowly, fails with `CONFIRMATION_REQUIRED` unless `isConfirmed`. */
  lockScooter({ isConfirmed } = { isConfirmed: false }): Promise<ActionResult> {
    return this.changeLockState(true, async (sendCommand, { speedKmh }) => {
      const refusal = getLockRefusal(speedKmh, isConfirmed);
      return refusal ? { ok: false, err: refusal } : sendCommand({ op: 'lock', on: true });
    });
  }

  unlockScooter(): Promise<ActionResult> {
    return this.changeLockState(false, (sendCommand) => sendCommand({ op: 'lock', on: false }));
  }

  /** Allows one attempt to switch zero-start on, within the next minute. */
  acknowledgeSafetyNotes(): void {
    this.acknowledgedAt = Date.now();
  }

  /** `value` is in `pendingSettings` until the result is known, and then in `settings` if it is ok. */
  async changeSetting<Name extends SettingName>(
    name: Name,
    value: SettingValues[Name],
  ): Promise<ActionResult> {
    const write = this.writeSetting(name, value);
    this.latestWrites.set(name, write);
    this.setPendingValue(name, value);
    const result = await write;
    if (this.latestWrites.get(name) === write) this.setPendingValue(name, undefined);
    return result;
  }

  private writeSetting(name: SettingName, value: number | boolean): Promise<ActionResult> {
    const needsAcknowledgement = name === 'zeroStart' && value === true;
    const { acknowledgedAt } = this;
    if (needsAcknowledgement) this.acknowledgedAt = null;

    return this.enqueueRiderTask(async (sendCommand, { speedKmh }) => {
      if (speedKmh > 0) return { ok: false, err: 'MOVING' };
      if (needsAcknowledgement) {
        if (!isAcknowledgementFresh(acknowledgedAt)) {
          return { ok: false, err: 'ACKNOWLEDGEMENT_REQUIRED' };
        }
        this.updateSettings({ zeroStartAckAt: acknowledgedAt });
      }

      // `tune` carries two settings, so it is built from what earlier writes have confirmed.
      const { settings } = this.store.getState();
      const command = settings && createSettingCommand(name, { ...settings, [name]: value });
      if (!command) return { ok: false, err: 'UNSUPPORTED' };

      const result = await sendCommand(command);
      if (result.ok) this.updateSettings({ [name]: value });
      else if (result.err === 'UNSUPPORTED') this.updateSettings(UNSUPPORTED_SETTINGS[name]);
      return result;
    });
  }

  private async changeLockState(locked: boolean, task: RiderTask): Promise<ActionResult> {
    if (this.store.getState().isLockPending) return { ok: false, err: 'ALREADY_PENDING' };

    this.store.setState({ isLockPending: true });
    const result = await this.enqueueRiderTask(task);
    if (result.ok) {
      const repliedAt = Date.now();
      const telemetryAtReply = this.store.getState().telemetry;
      // The lock state follows telemetry, so the action stays pending until a frame shows it.
      await waitForState(
        this.store,
        (state) => state.lockState?.locked === locked || !state.isTelemetryLive,
        REPLY_TIMEOUT_MS,
      );
      // If no frame followed, the reply is the latest that is known of the lock state.
      if (this.store.getState().telemetry === telemetryAtReply) {
        this.store.setState({ lockState: { locked, confirmedAt: repliedAt } });
      }
    }
    this.store.setState({ isLockPending: false });
    return result;
  }

  private enqueueRiderTask(task: RiderTask): Promise<ActionResult> {
    const connection = this.getConnection();
    if (!connection) return Promise.resolve({ ok: false, err: 'NOT_CONNECTED' });

    return connection.enqueueTask(async (sendCommand) => {
      if (connection.signal.aborted) return { ok: false, err: 'NOT_CONNECTED' };
      const state = this.store.getState();
      if (state.isUpdatingFirmware) return { ok: false, err: 'UPDATE_IN_PROGRESS' };
      const telemetry = getFreshTelemetry(state);
      return telemetry ? task(sendCommand, telemetry) : { ok: false, err: 'STALE_TELEMETRY' };
    });
  }

  private updateSettings(changes: Partial<RideSettings>): void {
    this.store.setState(({ settings }) => ({ settings: settings && { ...settings, ...changes } }));
  }

  private setPendingValue(name: SettingName, value: number | boolean | undefined): void {
    this.store.setState(({ pendingSettings }) => ({
      pendingSettings: { ...pendingSettings, [name]: value },
    }));
  }
}
