import type { ActionResult } from './actionResult';
import type { Authenticator } from './authenticator';
import { openConnection, type ConnectFailure, type OpenConnectionResult } from './openConnection';
import { ReconnectSchedule } from './reconnectSchedule';
import type { ScooterConnection } from './scooterConnection';
import type { ScooterLink } from './scooterLink';
import type { ConnectionState, DisconnectReason, SessionStateStore } from './sessionState';
import { forwardTelemetry, startTelemetryWatchdog } from './telemetryMonitor';

interface ConnectionManagerOptions {
  scooterId: string;
  link: ScooterLink;
  store: SessionStateStore;
  authenticator: Authenticator;
  /** Resolves when `store` holds the stored state, which a login must not precede. */
  stateRestoration: Promise<void>;
}

/** The state machine behind `SessionState.connection`. At most one attempt runs at a time. */
export class ConnectionManager {
  private readonly schedule = new ReconnectSchedule();
  /** Belongs to the current attempt. An attempt that holds another controller is superseded. */
  private controller: AbortController | null = null;
  private connection: ScooterConnection | null = null;
  private isSubmittingCode = false;

  constructor(private readonly options: ConnectionManagerOptions) {}

  getAuthenticatedConnection(): ScooterConnection | null {
    return this.getStatus() === 'connected' ? this.connection : null;
  }

  /** Makes one attempt, unless a connection exists or is under way. */
  async connectOnce(): Promise<void> {
    if (this.getStatus() !== 'disconnected') return;
    this.setConnectionState({ status: 'connecting' });
    await this.runAttempt();
  }

  /** Starts or extends the reconnection window, except during the single attempt of `connectOnce`. */
  connectWithRetries(): void {
    if (this.getStatus() === 'connecting' && !this.schedule.isWindowOpen) return;
    this.schedule.restartWindow();
    void this.connectOnce();
  }

  disconnect(reason: DisconnectReason): void {
    const { controller } = this;
    this.controller = null;
    this.connection = null;
    this.schedule.cancelAttempts();
    controller?.abort();
    this.setConnectionState({ status: 'disconnected', reason });
  }

  /** Frees the scooter while the app waits for a code. `submitCode` connects again. */
  closeUnauthenticatedConnection(): void {
    if (this.getStatus() === 'codeRequired' && !this.isSubmittingCode) this.connection?.close();
  }

  async submitCode(code: string, remember: boolean): Promise<ActionResult> {
    if (this.getStatus() !== 'codeRequired') return { ok: false, err: 'NOT_CONNECTED' };
    if (this.isSubmittingCode) return { ok: false, err: 'ALREADY_PENDING' };

    this.isSubmittingCode = true;
    const result = await this.logInWithTypedCode(code, remember);
    this.isSubmittingCode = false;
    return result;
  }

  private async logInWithTypedCode(code: string, remember: boolean): Promise<ActionResult> {
    let { connection } = this;
    if (!connection || connection.signal.aborted) {
      const opened = await this.replaceConnection(new AbortController());
      if (!opened.ok) return { ok: false, err: 'NOT_CONNECTED' };
      connection = opened.connection;
    }
    const result = await this.options.authenticator.logInWithTypedCode(connection, code, remember);
    return result.ok ? this.completeLogin(connection) : result;
  }

  private async runAttempt(): Promise<void> {
    const controller = new AbortController();
    const isSuperseded = (): boolean => this.controller !== controller;

    this.schedule.recordAttemptStart();
    const opened = await this.replaceConnection(controller);
    await this.options.stateRestoration;
    if (isSuperseded()) return;
    if (!opened.ok) return this.handleFailedAttempt(opened.failure);

    const outcome = await this.options.authenticator.logInWithKnownCode(opened.connection);
    if (isSuperseded()) return;
    if (outcome === 'connectionFailed') return this.handleFailedAttempt(outcome);
    if (outcome !== 'authenticated') {
      return this.setConnectionState({ status: 'codeRequired', reason: outcome });
    }

    const result = await this.completeLogin(opened.connection);
    if (!result.ok && !isSuperseded()) this.handleFailedAttempt('connectionFailed');
  }

  private async replaceConnection(controller: AbortController): Promise<OpenConnectionResult> {
    const { link, scooterId, store } = this.options;
    this.controller = controller;
    const opened = await openConnection(link, scooterId, controller);
    if (opened.ok && !controller.signal.aborted) {
      this.connection = opened.connection;
      // The first frame follows `auth` at once, so the subscription must exist before it.
      forwardTelemetry(opened.connection, store);
    }
    return opened;
  }

  /** Reads the scooter's current values, so `connected` never shows outdated ones. */
  private async completeLogin(connection: ScooterConnection): Promise<ActionResult> {
    const { scooterId, store } = this.options;
    const infoReply = await connection.sendCommand({ op: 'getDeviceInfo' });
    const settingsReply = await connection.sendCommand({ op: 'getSettings' });
    if (!infoReply.ok || !settingsReply.ok || connection.signal.aborted) {
      connection.close();
      return { ok: false, err: 'DISCONNECTED' };
    }

    startTelemetryWatchdog(connection, store);
    connection.signal.addEventListener('abort', () => {
      if (this.connection === connection) this.handleDroppedConnection();
    });

    const { ok: _isInfoOk, ...deviceInfo } = infoReply;
    const { ok: _areSettingsOk, ...settings } = settingsReply;
    store.setState((state) => ({
      connection: { status: 'connected' },
      deviceInfo,
      settings: { ...settings, scooterId, zeroStartAckAt: state.settings?.zeroStartAckAt ?? null },
    }));
    return { ok: true };
  }

  private handleDroppedConnection(): void {
    this.schedule.restartWindow();
    this.scheduleNextAttempt();
    this.setConnectionState({ status: 'reconnecting' });
  }

  private handleFailedAttempt(failure: ConnectFailure): void {
    this.controller?.abort();
    if (failure === 'connectionFailed') this.scheduleNextAttempt();
    else this.disconnect(failure);
  }

  private scheduleNextAttempt(): void {
    const isScheduled = this.schedule.scheduleAttempt(() => void this.runAttempt());
    if (!isScheduled) this.disconnect('connectionFailed');
  }

  private getStatus(): ConnectionState['status'] {
    return this.options.store.getState().connection.status;
  }

  private setConnectionState(connection: ConnectionState): void {
    this.options.store.setState({ connection });
  }
}
