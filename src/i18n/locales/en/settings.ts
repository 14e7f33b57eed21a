export const settings = {
  title: 'Settings',
  appSection: 'App',
  firmware: 'Firmware',
  batteryType: 'Battery type',
  speedLimit: 'Speed limit',
  notReadYet: 'Appears once the scooter is connected.',
  needsConnection: 'You can make changes once the scooter is connected.',
  savedCode: {
    show: 'Show saved code',
    prompt: 'Confirm it’s you to see the scooter’s code',
    title: 'Your saved code',
    message: 'Keep it to yourself. It unlocks your scooter.',
    pendingCode: 'Your last change is not confirmed yet. Try this new code first:',
    notSaved: 'This phone does not remember the code.',
    needsScreenLock: 'Set up a screen lock on this phone to see the code.',
    readFailed: 'Could not read the saved code. Please try again.',
  },
};
