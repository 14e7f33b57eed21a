import type { StoredCode } from '../../types/scooter';
import type { AppStorage } from '../storage/appStorage';

export type Credentials = Omit<StoredCode, 'scooterId'>;

/** Holds one scooter's code: always in memory, and in secure storage if `remember` is true. */
export class CredentialStore {
  credentials: Credentials | null = null;
  /** True if a code change was interrupted while `remember` was false. */
  hasInterruptedChange = false;
  private isLoaded = false;

  constructor(
    private readonly scooterId: string,
    private readonly storage: AppStorage,
  ) {}

  /** Reads storage until one read succeeds. After that, the copy in memory is the newer one. */
  async loadCredentials(): Promise<void> {
    if (this.isLoaded) return;
    const [codeRead, markerRead] = await Promise.allSettled([
      this.storage.codes.readRecord(this.scooterId),
      this.storage.codeChangeMarkers.readRecord(this.scooterId),
    ]);
    if (this.isLoaded) return;

    this.hasInterruptedChange = markerRead.status === 'fulfilled' && markerRead.value !== null;
    if (codeRead.status === 'fulfilled') {
      this.credentials = codeRead.value;
      this.isLoaded = true;
    }
  }

  /** Rejects if storage fails, in which case the new code must not be sent. */
  async savePendingCode(credentials: Credentials, pendingCode: string): Promise<void> {
    const { scooterId, storage } = this;
    const pendingCredentials = { ...credentials, pendingCode };
    await (credentials.remember
      ? storage.codes.writeRecord(scooterId, { ...pendingCredentials, scooterId })
      : storage.codeChangeMarkers.writeRecord(scooterId, true));
    this.credentials = pendingCredentials;
  }

  /** Call only with a `code` that the scooter has just confirmed: it replaces any pending code. */
  saveConfirmedCode(code: string, remember: boolean): void {
    const { scooterId, storage } = this;
    this.credentials = { code, pendingCode: null, remember };
    this.hasInterruptedChange = false;
    this.isLoaded = true;
    Promise.all([
      remember
        ? storage.codes.writeRecord(scooterId, { ...this.credentials, scooterId })
        : storage.codes.deleteRecord(scooterId),
      storage.codeChangeMarkers.deleteRecord(scooterId),
    ]).catch(storage.reportFailure);
  }

  deleteCredentials(): void {
    this.credentials = null;
    this.storage.codes.deleteRecord(this.scooterId).catch(this.storage.reportFailure);
  }
}
