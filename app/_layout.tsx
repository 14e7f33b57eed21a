export { RootLayout as default } from '../src/screens/RootLayout';

// Puts the start route below any deep link, so that going back never leaves the app.
export const unstable_settings = { anchor: 'index' };
