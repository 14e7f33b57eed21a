import type { Translations } from '../en';

export const settings: Translations['settings'] = {
  title: 'Einstellungen',
  appSection: 'App',
  firmware: 'Firmware',
  batteryType: 'Akkutyp',
  speedLimit: 'Tempolimit',
  notReadYet: 'Erscheint, sobald der Roller verbunden ist.',
  needsConnection: 'Änderungen sind möglich, sobald der Roller verbunden ist.',
  savedCode: {
    show: 'Code anzeigen',
    prompt: 'Bestätige, dass du es bist, um den Code zu sehen',
    title: 'Gespeicherter Code',
    message: 'Wer diesen Code kennt, kann deinen Roller entsperren.',
    pendingCode:
      'Deine letzte Änderung ist noch nicht bestätigt. Versuche zuerst diesen neuen Code:',
    notSaved: 'Auf diesem Handy ist kein Code gespeichert.',
    needsScreenLock: 'Richte eine Bildschirmsperre ein, um den Code zu sehen.',
    readFailed: 'Der Code konnte nicht gelesen werden. Bitte versuche es erneut.',
  },
};
