export const connection = {
  statuses: {
    connected: 'Connected',
    stale: 'No signal',
    connecting: 'Connecting…',
    reconnecting: 'Reconnecting…',
    codeRequired: 'Code needed',
    disconnected: 'Not connected',
  },
  lastSeen: (time: string): string => `Last seen ${time}`,
  stayClose: 'Switch the scooter on and stay close.',
  connect: 'Connect',
  openSettings: 'Open settings',
  bluetoothOff: 'Bluetooth is off.',
  disconnectedByRider: 'Another phone can connect now.',
  failures: {
    connectionFailed: {
      title: 'Could not connect',
      message: 'Check that the scooter is on, close by and not connected to another phone.',
    },
    pairingDeclined: {
      title: 'Pairing was declined',
      message:
        'Try again and choose Pair. If your phone does not ask, remove the scooter from its Bluetooth settings.',
    },
    pairingTimeout: {
      title: 'Pairing took too long',
      message: 'Try again and answer your phone’s pairing request.',
    },
    unsupportedProtocol: {
      title: 'This scooter needs a newer app',
      message: 'Update Voltdeck and try again.',
    },
    mtuTooSmall: {
      title: 'Your phone cannot talk to this scooter',
      message: 'Switch Bluetooth off and on, or try another phone.',
    },
  },
  actionErrors: {
    moving: 'Stop the scooter first.',
    noReply: 'The scooter did not answer. Check it and try again.',
    notConnected: 'The scooter is not connected. Switch it on and stay close.',
    unsupported: 'This scooter does not support that.',
    outOfRange: 'The scooter does not allow that value.',
    updating: 'Wait until the update has finished.',
    storageFailed: 'Could not save on this phone. Free up some space and try again.',
    refused: 'That did not work. Please try again.',
  },
  recoveredCode: {
    new: { title: 'Your new code is active', message: 'The scooter received the change.' },
    old: { title: 'Your old code still applies', message: 'The change did not reach the scooter.' },
  },
};
