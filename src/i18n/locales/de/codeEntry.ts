import type { Translations } from '../en';

export const codeEntry: Translations['codeEntry'] = {
  title: 'Code eingeben',
  fieldLabel: 'Roller-Code',
  factoryHint: (factoryCode) => `Neue Roller haben den Werkscode ${factoryCode}.`,
  reasons: {
    savedCodeRejected:
      'Der gespeicherte Code gilt nicht mehr. Vielleicht wurde er auf einem anderen Handy geändert.',
    codeChangeInterrupted: 'Die Code-Änderung wurde unterbrochen. Versuche zuerst den neuen Code.',
  },
  remember: 'Auf diesem Handy merken',
  wrongCode: (remainingCount) =>
    `Falscher Code. Noch ${remainingCount} ${remainingCount === 1 ? 'Versuch' : 'Versuche'}.`,
  lockoutTitle: 'Zu viele falsche Codes',
  lockoutMessage: 'Gleich geht es weiter.',
  forgotCode: 'Code vergessen?',
  otherPhoneTitle: 'Nimm ein Handy, das ihn kennt',
  otherPhoneMessage: 'Öffne dort Voltdeck. Die Einstellungen zeigen den gespeicherten Code.',
  serviceTitle: 'Frag den Service des Herstellers',
  serviceMessage: 'Er kann den Code zurücksetzen. Halte deinen Kaufbeleg bereit.',
};
