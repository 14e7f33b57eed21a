export const recovery = {
  title: 'Something went wrong',
  message: 'Voltdeck could not show this screen. Your scooter and your saved data are unchanged.',
  reload: 'Reload app',
};
