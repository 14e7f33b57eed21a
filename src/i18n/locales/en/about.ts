export const about = {
  title: 'About and privacy',
  version: (version: string): string => `Version ${version}`,
  description: 'Your scooter’s dashboard, lock and settings. No account, no tracking.',
  privacyHint: 'What is stored and what is sent',
  licenses: 'Third-party licences',
  licensesHint: 'The open-source software in this app',
  licensesIntroduction: (count: number): string =>
    `Voltdeck includes ${count} open-source packages. Tap one to read its licence.`,
};
