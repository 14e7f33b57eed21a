import type { LinkConnection } from '../../src/services/scooter/scooterLink';
import { FakeScooter } from '../fakeScooter/FakeScooter';
import { createFakeServices, type FakeServices } from '../fakeServices';
import { advanceTime, SessionHarness } from '../sessionHarness';

interface ReceivedFrame {
  speedKmh: number;
  receivedAt: number;
}

interface SentCommand {
  scooterId: string;
  command: Record<string, unknown>;
  sentAt: number;
  /** The latest frame that the same connection delivered before the command. */
  latestFrame: ReceivedFrame | undefined;
  /** The same connection had delivered no reply to its previous command. */
  wasReplyPending: boolean;
}

interface RiderRequest {
  scooterId: string;
  op: string;
  value: unknown;
  requestedAt: number;
  result?: { ok: boolean; err?: string };
}

/** Observes the link itself, so that no property relies on the app's own bookkeeping. */
function recordSentCommands({ scooterLink }: FakeServices): SentCommand[] {
  const { subscribe, write } = scooterLink;
  const latestFrames = new Map<LinkConnection, ReceivedFrame>();
  const connectionsAwaitingReply = new Set<LinkConnection>();
  const sentCommands: SentCommand[] = [];

  scooterLink.subscribe = (connection, characteristic, listener) =>
    subscribe(connection, characteristic, (bytes) => {
      if (characteristic === 'telemetry') {
        const speedKmh = Buffer.from(bytes).readUInt16LE(1) / 10;
        latestFrames.set(connection, { speedKmh, receivedAt: Date.now() });
      }
      if (characteristic === 'reply') connectionsAwaitingReply.delete(connection);
      listener(bytes);
    });
  scooterLink.write = async (connection, characteristic, bytes) => {
    if (characteristic === 'command') {
      sentCommands.push({
        scooterId: connection.scooterId,
        command: JSON.parse(Buffer.from(bytes).toString()),
        sentAt: Date.now(),
        latestFrame: latestFrames.get(connection),
        wasReplyPending: connectionsAwaitingReply.has(connection),
      });
      connectionsAwaitingReply.add(connection);
    }
    await write(connection, characteristic, bytes);
  };
  return sentCommands;
}

/** A phone that remembers two scooters, with a record of what the rider and the app did. */
export class Simulation {
  readonly requests: RiderRequest[] = [];
  readonly sentCommands: SentCommand[];
  harness!: SessionHarness;

  // Every code of a scooter starts with the four digits of its serial.
  readonly scooters = [
    new FakeScooter({ serial: '7319', code: '731900', modelCode: 'premiumA', boardTempC: 31 }),
    new FakeScooter({ serial: '5826', code: '582600', modelCode: 'premiumB', boardTempC: 52 }),
  ];
  readonly services = createFakeServices({ scooters: this.scooters });

  constructor() {
    this.sentCommands = recordSentCommands(this.services);
    this.services.server.publishRelease({ image: new Uint8Array(1024) });
    for (const scooter of this.scooters) scooter.faults.restartDurationMs = 0;
  }

  get session() {
    return this.harness.stores.sessionStore.getState().session;
  }

  get selectedScooter() {
    return this.scooters.find(({ id }) => id === this.session?.scooterId) ?? this.scooters[0];
  }

  async logInToScooters() {
    this.harness = await SessionHarness.create(this.services);
    for (const scooter of this.scooters) await this.harness.logIn(scooter);
  }

  recordRequest(op: string, value: unknown, result: Promise<RiderRequest['result']> | undefined) {
    const request: RiderRequest = {
      scooterId: this.selectedScooter.id,
      op,
      value,
      requestedAt: Date.now(),
    };
    this.requests.push(request);
    void result?.then((settledResult) => (request.result = settledResult));
  }

  /** Ends every fault, and lets every timeout expire. */
  async stopFaults() {
    const { keyValueStorage, secureStorage, rideDatabase, bluetoothAdapter, appLifecycle } =
      this.services;
    for (const storage of [keyValueStorage, secureStorage]) {
      storage.setReadFailure(false);
      storage.setWriteFailure(false);
    }
    rideDatabase.setFaults({ isDiskFull: false });
    for (const scooter of this.scooters) {
      scooter.clearFaults();
      scooter.update({ isPoweredOn: true, speedKmh: 0 });
    }
    bluetoothAdapter.setStatus('ready');
    appLifecycle.setForeground(true);
    // After a launch with unreadable storage, the app offers its Bluetooth explanation again.
    await this.harness.stores.bluetoothStore.getState().requestPermission();
    await advanceTime(20_000);
  }
}
