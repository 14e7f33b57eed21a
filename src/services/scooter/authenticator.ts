import { FACTORY_CODE } from './accessCode';
import { isOutcomeUnknown, type ActionResult } from './actionResult';
import { CredentialStore } from './credentialStore';
import { Lockout } from './lockout';
import type { ScooterConnection } from './scooterConnection';
import type { CodeRequiredReason, SessionStateStore } from './sessionState';
import type { AppStorage } from '../storage/appStorage';

export type LoginOutcome = 'authenticated' | 'connectionFailed' | CodeRequiredReason;

/** Sends every command that carries a code, and keeps the code and the lockout up to date. */
export class Authenticator {
  readonly lockout: Lockout;
  private readonly credentialStore: CredentialStore;
  private isChangingCode = false;

  constructor(
    scooterId: string,
    private readonly store: SessionStateStore,
    storage: AppStorage,
  ) {
    this.lockout = new Lockout(store, storage);
    this.credentialStore = new CredentialStore(scooterId, storage);
    // iOS refuses the read once the phone is locked, which can be before the scooter is in range.
    void this.credentialStore.loadCredentials();
  }

  /** Tries a pending code, then the previous one. The rider typed neither, so no failure counts. */
  async logInWithKnownCode(connection: ScooterConnection): Promise<LoginOutcome> {
    await this.credentialStore.loadCredentials();
    const { credentials, hasInterruptedChange } = this.credentialStore;
    if (!credentials) return hasInterruptedChange ? 'codeChangeInterrupted' : 'noCode';

    const { code, pendingCode, remember } = credentials;
    for (const candidateCode of pendingCode === null ? [code] : [pendingCode, code]) {
      const result = await connection.sendCommand({ op: 'auth', code: candidateCode });
      if (!result.ok) {
        if (result.err === 'BAD_CODE') continue;
        return 'connectionFailed';
      }
      if (pendingCode !== null) {
        this.credentialStore.saveConfirmedCode(candidateCode, remember);
        this.store.setState({ recoveredCode: candidateCode === pendingCode ? 'new' : 'old' });
      }
      this.publishCodeStatus(candidateCode, remember);
      return 'authenticated';
    }

    this.credentialStore.deleteCredentials();
    this.store.setState({ usesFactoryCode: false, isCodeRemembered: false });
    return 'savedCodeRejected';
  }

  async logInWithTypedCode(
    connection: ScooterConnection,
    code: string,
    remember: boolean,
  ): Promise<ActionResult> {
    if (this.lockout.getRemainingMs() > 0) return { ok: false, err: 'LOCKED_OUT' };

    const result = await connection.sendCommand({ op: 'auth', code });
    if (result.ok) this.acceptTypedCode(code, remember);
    else if (result.err === 'BAD_CODE') this.lockout.recordFailure();
    return result;
  }

  async changeCode(
    connection: ScooterConnection,
    currentCode: string,
    newCode: string,
  ): Promise<ActionResult> {
    if (this.lockout.getRemainingMs() > 0) return { ok: false, err: 'LOCKED_OUT' };
    // A second change would overwrite the pending code of the first.
    if (this.isChangingCode) return { ok: false, err: 'ALREADY_PENDING' };

    this.isChangingCode = true;
    this.store.setState({ recoveredCode: null });
    const result = await this.sendCodeChange(connection, currentCode, newCode);
    this.isChangingCode = false;
    return result;
  }

  private async sendCodeChange(
    connection: ScooterConnection,
    currentCode: string,
    newCode: string,
  ): Promise<ActionResult> {
    const { credentials } = this.credentialStore;
    if (!credentials) return { ok: false, err: 'NOT_CONNECTED' };
    try {
      await this.credentialStore.savePendingCode(credentials, newCode);
    } catch {
      return { ok: false, err: 'STORAGE_FAILED' };
    }

    const result = await connection.sendCommand({ op: 'setCode', old: currentCode, new: newCode });
    if (result.ok) {
      this.acceptTypedCode(newCode, credentials.remember);
    } else if (!isOutcomeUnknown(result.err)) {
      this.credentialStore.saveConfirmedCode(credentials.code, credentials.remember);
      if (result.err === 'BAD_CODE') this.lockout.recordFailure();
    }
    return result;
  }

  private acceptTypedCode(code: string, remember: boolean): void {
    this.credentialStore.saveConfirmedCode(code, remember);
    this.lockout.resetFailures();
    this.publishCodeStatus(code, remember);
  }

  private publishCodeStatus(code: string, remember: boolean): void {
    this.store.setState({ usesFactoryCode: code === FACTORY_CODE, isCodeRemembered: remember });
  }
}
