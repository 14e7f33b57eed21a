import type { Translations } from '../en';

export const myScooters: Translations['myScooters'] = {
  title: 'Meine Roller',
  emptyTitle: 'Noch keine Roller',
  emptyMessage: 'Ein Roller erscheint hier, sobald du ihn zum ersten Mal verbunden hast.',
  add: 'Roller hinzufügen',
  lastConnected: 'Zuletzt verbunden',
  disconnect: 'Trennen',
  rename: 'Umbenennen',
  forget: 'Entfernen',
  renameTitle: 'Roller umbenennen',
  nicknameLabel: 'Name',
  nicknameEmpty: 'Gib einen Namen ein.',
  nicknameTooLong: (maxLength) => `Verwende höchstens ${maxLength} Zeichen.`,
  forgetTitle: (nickname) => `${nickname} entfernen?`,
  forgetMessage:
    'Sein gespeicherter Code und seine Fahrten werden von diesem Handy gelöscht. Zum Verbinden brauchst du den Code wieder.',
  confirmForget: 'Roller entfernen',
  resetRidesMessage:
    'Die Fahrten dieses Rollers lassen sich nicht einzeln löschen. Um ihn zu entfernen, lösche die Fahrten aller Roller.',
  forgetFailed: 'Der Roller konnte nicht entfernt werden. Bitte versuche es erneut.',
};
