export const myScooters = {
  title: 'My Scooters',
  emptyTitle: 'No scooters yet',
  emptyMessage: 'A scooter appears here after you connect to it for the first time.',
  add: 'Add a scooter',
  lastConnected: 'Last connected',
  disconnect: 'Disconnect',
  rename: 'Rename',
  forget: 'Forget',
  renameTitle: 'Rename scooter',
  nicknameLabel: 'Name',
  nicknameEmpty: 'Enter a name.',
  nicknameTooLong: (maxLength: number): string => `Use at most ${maxLength} characters.`,
  forgetTitle: (nickname: string): string => `Forget ${nickname}?`,
  forgetMessage:
    'Its saved code and its rides are deleted from this phone. You will need the code to connect again.',
  confirmForget: 'Forget scooter',
  resetRidesMessage:
    'This scooter’s rides cannot be deleted on their own. To forget it, delete the rides of all your scooters.',
  forgetFailed: 'Could not forget the scooter. Please try again.',
};
