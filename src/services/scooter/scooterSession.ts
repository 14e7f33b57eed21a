import type { Unsubscribe } from '../../types/subscription';
import type { AppLifecycle } from '../phone';
import { validateCodeChange, type CodeChange } from './accessCode';
import type { ActionResult } from './actionResult';
import { Authenticator } from './authenticator';
import { ConnectionManager } from './connectionManager';
import type { Credentials } from './credentialStore';
import { getFreshTelemetry } from './safetyRules';
import type { ScooterConnection } from './scooterConnection';
import { ScooterControls } from './scooterControls';
import type { ScooterLink } from './scooterLink';
import { persistSessionState, restoreSessionState } from './sessionPersistence';
import {
  createSessionStateStore,
  type DisconnectReason,
  type SessionStateStore,
} from './sessionState';
import type { AppStorage } from '../storage/appStorage';

/** After any other reason, only the rider starts a new attempt. */
const RESUMABLE_REASONS: DisconnectReason[] = [
  'background',
  'bluetoothUnavailable',
  'connectionFailed',
];

export interface SessionDependencies {
  link: ScooterLink;
  storage: AppStorage;
  appLifecycle: AppLifecycle;
}

/** Everything that belongs to one scooter. Selecting another scooter disposes the session. */
export class ScooterSession {
  readonly store: SessionStateStore;
  readonly controls: ScooterControls;
  private readonly authenticator: Authenticator;
  private readonly connectionManager: ConnectionManager;
  private readonly subscriptions: Unsubscribe[];
  private isBluetoothAvailable = true;
  private isDisposed = false;

  constructor(
    readonly scooterId: string,
    private readonly dependencies: SessionDependencies,
  ) {
    const { link, storage, appLifecycle } = dependencies;
    this.store = createSessionStateStore(scooterId);
    this.controls = new ScooterControls(this.store, () => this.getConnection());
    this.authenticator = new Authenticator(scooterId, this.store, storage);
    this.connectionManager = new ConnectionManager({
      scooterId,
      link,
      store: this.store,
      authenticator: this.authenticator,
      stateRestoration: restoreSessionState(scooterId, this.store, storage),
    });
    this.subscriptions = [
      persistSessionState(scooterId, this.store, storage),
      appLifecycle.subscribe((isInForeground) => this.handleLifecycleChange(isInForeground)),
      // Deferred, so that every subscriber sees the frame before it sees the disconnect.
      this.store.subscribe(() => {
        if (appLifecycle.isInForeground()) return;
        void Promise.resolve().then(() => this.releaseIdleScooter());
      }),
    ];
  }

  /** The authenticated connection, or `null`. */
  getConnection(): ScooterConnection | null {
    return this.connectionManager.getAuthenticatedConnection();
  }

  /** Makes a single attempt. `store` holds the outcome when the promise resolves. */
  async connectOnce(): Promise<void> {
    if (this.checkCanConnect()) await this.connectionManager.connectOnce();
  }

  /** Connects, and retries for the length of the reconnection window. */
  reconnect(): void {
    if (this.checkCanConnect()) this.connectionManager.connectWithRetries();
  }

  disconnect(): void {
    this.connectionManager.disconnect('requested');
  }

  /** Disconnects until `resume`, unless only the rider could restart the connection anyway. */
  suspend(): void {
    if (this.isResumable()) this.connectionManager.disconnect('suspended');
  }

  resume(): void {
    const { connection } = this.store.getState();
    if (connection.status === 'disconnected' && connection.reason === 'suspended') this.reconnect();
  }

  submitCode(code: string, remember: boolean): Promise<ActionResult> {
    return this.connectionManager.submitCode(code, remember);
  }

  /** If `isOutcomeUnknown(err)`, the next connection sets `recoveredCode`. */
  async changeCode(change: CodeChange): Promise<ActionResult> {
    if (Object.keys(validateCodeChange(change)).length > 0) return { ok: false, err: 'RANGE' };
    if (this.store.getState().isUpdatingFirmware) return { ok: false, err: 'UPDATE_IN_PROGRESS' };
    const connection = this.getConnection();
    if (!connection) return { ok: false, err: 'NOT_CONNECTED' };
    return this.authenticator.changeCode(connection, change.currentCode, change.newCode);
  }

  /** Rejects when secure storage fails. */
  readSavedCode(): Promise<Credentials | null> {
    return this.dependencies.storage.codes.readRecord(this.scooterId);
  }

  dismissRecoveredCode(): void {
    this.store.setState({ recoveredCode: null });
  }

  getLockoutRemainingMs(): number {
    return this.authenticator.lockout.getRemainingMs();
  }

  /** Blocks rider commands and the background release until the returned function is called. */
  reserveForUpdate(): () => void {
    this.store.setState({ isUpdatingFirmware: true });
    return () => this.store.setState({ isUpdatingFirmware: false });
  }

  setBluetoothAvailable(isAvailable: boolean): void {
    if (isAvailable === this.isBluetoothAvailable) return;
    this.isBluetoothAvailable = isAvailable;
    if (!this.isResumable()) return;
    if (isAvailable) this.reconnect();
    else this.connectionManager.disconnect('bluetoothUnavailable');
  }

  dispose(): void {
    this.isDisposed = true;
    this.disconnect();
    for (const unsubscribe of this.subscriptions) unsubscribe();
  }

  private checkCanConnect(): boolean {
    if (this.isDisposed) return false;
    if (!this.isBluetoothAvailable) this.connectionManager.disconnect('bluetoothUnavailable');
    return this.isBluetoothAvailable;
  }

  private isResumable(): boolean {
    const { connection } = this.store.getState();
    return connection.status !== 'disconnected' || RESUMABLE_REASONS.includes(connection.reason);
  }

  private handleLifecycleChange(isInForeground: boolean): void {
    if (isInForeground) {
      this.store.setState((state) => ({ isTelemetryLive: getFreshTelemetry(state) !== null }));
      if (this.isResumable()) this.reconnect();
    } else {
      this.releaseIdleScooter();
    }
  }

  /** A scooter accepts one connection, so a backgrounded app frees one that it does not need. */
  private releaseIdleScooter(): void {
    if (this.dependencies.appLifecycle.isInForeground()) return;
    const connection = this.getConnection();
    if (!connection) return this.connectionManager.closeUnauthenticatedConnection();

    const state = this.store.getState();
    const isBusy = connection.hasPendingCommands || state.isLockPending || state.isUpdatingFirmware;
    if (getFreshTelemetry(state)?.locked && !isBusy) {
      this.connectionManager.disconnect('background');
    }
  }
}
