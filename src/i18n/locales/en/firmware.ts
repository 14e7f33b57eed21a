export const firmware = {
  title: 'Firmware',
  installed: 'Installed',
  latest: 'Latest',
  downloaded: 'Downloaded',
  updateAvailable: 'Update available',
  readyToInstall: 'Ready to install',
  releaseNotes: 'What’s new',
  showMore: 'Show more',
  showLess: 'Show less',
  update: 'Update',
  lock: 'Lock',
  checkAgain: 'Check again',
  tryAgain: 'Try again',

  checking: 'Checking for updates…',
  upToDate: {
    title: 'Your scooter is up to date',
    message: 'There is no newer firmware for it.',
  },
  cannotCheck: 'Cannot check for updates',
  checkFailures: {
    offline: 'Your phone is offline. Connect to Wi-Fi or mobile data and check again.',
    unavailable: 'The update service is not answering. Check again in a few minutes.',
    noRelease: 'No firmware is on offer for this model right now. Check again later.',
  },
  installableOffline: 'You can still install the downloaded update.',

  checklistTitle: 'Before you update',
  checklist: {
    scooterBattery: 'Scooter battery at least 50\u00a0%',
    lock: 'Scooter locked',
    standstill: 'Scooter standing still',
    phoneBattery: 'Phone battery at least 20\u00a0%',
  },
  checklistStatuses: { met: 'OK', unmet: 'Not yet', unknown: 'Unknown' },

  updatingTo: (version: string): string => `Updating to ${version}`,
  timeLeft: (duration: string): string => `About ${duration} left`,
  partOfTotal: (part: string, total: string): string => `${part} of ${total}`,
  attempt: (number: number, total: number): string => `Attempt ${number} of ${total}`,
  stayOnScreen: 'Stay on this screen until the update has finished.',
  phases: {
    downloading: {
      title: 'Downloading the update',
      message: 'Keep the app open and stay online.',
    },
    transferring: {
      title: 'Sending to your scooter',
      message: 'Keep the app open and your phone next to the scooter.',
    },
    reconnecting: {
      title: 'Reconnecting…',
      message: 'Keep the scooter and Bluetooth on. The update continues where it stopped.',
    },
    verifying: {
      title: 'Your scooter is restarting',
      message: 'This is normal. Leave it switched on while the new version is checked.',
    },
  },
  steps: { downloading: 'Download', transferring: 'Transfer', verifying: 'Verification' },
  stepStatuses: { completed: 'Finished', active: 'In progress', pending: 'Not started' },

  done: {
    title: 'Update installed',
    message: (version: string): string => `Your scooter now runs version ${version}.`,
  },
  errors: {
    connection: {
      title: 'Connect the scooter first',
      message: 'Switch the scooter on and stay close.',
    },
    scooterBattery: {
      title: 'Charge the scooter first',
      message: 'An update needs at least 50\u00a0% battery.',
    },
    phoneBattery: {
      title: 'Charge your phone first',
      message: 'Your phone needs at least 20\u00a0% battery.',
    },
    standstill: {
      title: 'Stop the scooter first.',
      message: 'It must stand still during an update.',
    },
    lock: {
      title: 'Lock the scooter first',
      message: 'It must stay locked during an update.',
    },
    downloadFailed: {
      title: 'The download failed',
      message: 'Check your internet connection and free storage space, then try again.',
    },
    invalidFile: {
      title: 'The download was damaged',
      message: 'Your scooter keeps its current firmware. Try again to download a fresh copy.',
    },
    storageFailed: {
      title: 'Could not save the update',
      message: 'Free up some space on your phone and try again.',
    },
    rejected: {
      title: 'The scooter declined the update',
      message: 'It keeps its current firmware. If this happens again, ask your dealer.',
    },
    transferFailed: {
      title: 'The update failed',
      message: 'Your scooter keeps its previous firmware. Switch it off and on, then try again.',
    },
    unconfirmed: {
      title: 'The scooter has not reconnected',
      message: 'Switch it off and on, then try again to see whether the update was installed.',
    },
  },
};
