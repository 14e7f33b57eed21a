import type { Unsubscribe } from '../../types/subscription';

export interface Advertisement {
  scooterId: string;
  localName: string | null;
  rssi: number;
}

export interface ScanListener {
  onAdvertisement(advertisement: Advertisement): void;
  /** The scan has stopped when this is called. */
  onError(error: LinkError): void;
}

export interface ConnectOptions {
  /** Aborting cancels a pending attempt, or closes the established connection. */
  signal: AbortSignal;
  /** Called at most once, when an established connection drops. Never called after an abort. */
  onDisconnect(): void;
}

/** Identifies one connection. Operations on a closed one reject, even after a reconnect. */
export interface LinkConnection {
  readonly scooterId: string;
  readonly mtu: number;
}

export type NotifyCharacteristic = 'telemetry' | 'reply' | 'firmwareAck';
export type WriteCharacteristic = 'command' | 'firmwareData';

/**
 * Carries bytes to and from a scooter. Decoding, timeouts, authentication and reconnection sit
 * above this interface. Every rejection is a `LinkError`.
 */
export interface ScooterLink {
  scan(listener: ScanListener): Unsubscribe;
  /** Has no timeout: it can stay pending while the scooter is out of range. */
  connect(scooterId: string, options: ConnectOptions): Promise<LinkConnection>;
  /** On first use, the read stays pending while the system shows its pairing prompt. */
  read(connection: LinkConnection, characteristic: 'protocolVersion'): Promise<Uint8Array>;
  /** The subscription also ends when the connection closes. */
  subscribe(
    connection: LinkConnection,
    characteristic: NotifyCharacteristic,
    listener: (bytes: Uint8Array) => void,
  ): Unsubscribe;
  /** For `firmwareData`, resolving means that the packet is queued, not that it was delivered. */
  write(
    connection: LinkConnection,
    characteristic: WriteCharacteristic,
    bytes: Uint8Array,
  ): Promise<void>;
  /** `high` shortens the connection interval on Android and has no effect on iOS. */
  setPriority(connection: LinkConnection, priority: 'balanced' | 'high'): Promise<void>;
}

export type LinkErrorKind =
  | 'bluetoothOff'
  | 'permissionDenied'
  | 'locationOff'
  | 'scanFailed'
  | 'connectionFailed'
  | 'pairingDeclined'
  | 'disconnected';

export class LinkError extends Error {
  constructor(
    readonly kind: LinkErrorKind,
    message: string,
  ) {
    super(message);
    this.name = 'LinkError';
  }
}
