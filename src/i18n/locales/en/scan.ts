export const scan = {
  title: 'Find your scooter',
  searching: 'Looking for scooters nearby…',
  nearby: 'Nearby',
  known: 'Known',
  serial: (serial: string): string => `No. ${serial}`,
  signal: (level: number, maxLevel: number): string => `Signal ${level} of ${maxLevel}`,
  empty: 'No scooter found. Switch the scooter on and stay within 2 m.',
  emptyHint: 'Another phone may be connected to it.',
  continue: 'Continue',
  tryAgain: 'Try again',
  blockers: {
    notRequested: {
      title: 'Connect over Bluetooth',
      message:
        'Voltdeck uses Bluetooth to find your scooter and talk to it. Your phone will ask for permission next. Your location is never recorded.',
    },
    poweredOff: {
      title: 'Bluetooth is off',
      message: 'Voltdeck talks to your scooter over Bluetooth. Switch it on to connect.',
    },
    permissionDenied: {
      title: 'Bluetooth permission needed',
      message: 'Without it, Voltdeck cannot find your scooter or connect to it.',
    },
    permissionBlocked: {
      title: 'Bluetooth permission is off',
      message: 'Allow Voltdeck to use Bluetooth in your phone’s settings, then come back.',
    },
    unsupported: {
      title: 'Bluetooth is not available',
      message: 'This phone does not have Bluetooth Low Energy. Use another phone to connect.',
    },
    locationOff: {
      title: 'Location is off',
      message:
        'This Android version finds Bluetooth devices only while Location is on. Voltdeck never reads your location.',
    },
    scanFailed: {
      title: 'The search stopped',
      message: 'Your phone could not look for scooters. Wait a moment and try again.',
    },
  },
};
