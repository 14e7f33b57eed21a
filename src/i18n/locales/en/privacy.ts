export const privacy = {
  title: 'Privacy',
  summary: {
    title: 'Your data stays with you',
    message: 'Nothing about you or your rides leaves this phone. No location is recorded.',
  },
  storedSection: 'Stored on this phone',
  sentSection: 'Sent to the Voltdeck server',
  topics: {
    scooters: {
      title: 'Saved scooters',
      subtitle: 'Name, model, Bluetooth identifier, last connection and last lock state.',
    },
    settings: {
      title: 'Settings',
      subtitle:
        'Your display choices, each scooter’s settings, and when you last confirmed the safety notes.',
    },
    codes: {
      title: 'Codes',
      subtitle:
        'In the phone’s secure storage, and only if you choose to remember them. Forgetting a scooter deletes its code.',
    },
    wrongCodes: {
      title: 'Wrong-code counts',
      subtitle:
        'They pause code entry after repeated guesses, so they stay when you forget a scooter.',
    },
    firmwareFiles: {
      title: 'Downloaded firmware',
      subtitle: 'So that you can install an update without internet.',
    },
    rides: {
      title: 'Rides and learned range',
      subtitle:
        'Left out of backups, and deleted when you forget the scooter. You can switch recording off under Rides.',
    },
    firmwareCheck: {
      title: 'Firmware check',
      subtitle: 'Your scooter’s model, to look up its latest firmware.',
    },
    firmwareDownload: {
      title: 'Firmware download',
      subtitle: 'A request for the update file.',
    },
    crashReports: {
      title: 'Anonymous crash reports',
      subtitle: 'The error text and the app version. No identifiers, codes or locations.',
    },
  },
};
