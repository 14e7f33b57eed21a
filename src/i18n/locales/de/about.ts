import type { Translations } from '../en';

export const about: Translations['about'] = {
  title: 'Info und Datenschutz',
  version: (version) => `Version ${version}`,
  description: 'Tacho, Sperre und Einstellungen für deinen Roller. Ohne Konto, ohne Tracking.',
  privacyHint: 'Was gespeichert und was gesendet wird',
  licenses: 'Lizenzen',
  licensesHint: 'Open-Source-Software in dieser App',
  licensesIntroduction: (count) =>
    `Voltdeck enthält ${count} Open-Source-Pakete. Tippe auf eines, um seine Lizenz zu lesen.`,
};
