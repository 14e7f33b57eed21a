import type { Translations } from '../en';

export const connection: Translations['connection'] = {
  statuses: {
    connected: 'Verbunden',
    stale: 'Kein Signal',
    connecting: 'Verbinden …',
    reconnecting: 'Neu verbinden …',
    codeRequired: 'Code nötig',
    disconnected: 'Nicht verbunden',
  },
  lastSeen: (time) => `Zuletzt gesehen: ${time}`,
  stayClose: 'Schalte den Roller ein und bleib in der Nähe.',
  connect: 'Verbinden',
  openSettings: 'Einstellungen öffnen',
  bluetoothOff: 'Bluetooth ist aus.',
  disconnectedByRider: 'Jetzt kann sich ein anderes Handy verbinden.',
  failures: {
    connectionFailed: {
      title: 'Keine Verbindung',
      message: 'Der Roller muss an und nah sein. Kein anderes Handy darf verbunden sein.',
    },
    pairingDeclined: {
      title: 'Kopplung abgelehnt',
      message: 'Wähle „Koppeln“ oder lösche erst die alte Kopplung.',
    },
    pairingTimeout: {
      title: 'Die Kopplung dauerte zu lange',
      message: 'Versuche es erneut und bestätige die Anfrage deines Handys.',
    },
    unsupportedProtocol: {
      title: 'Dieser Roller braucht eine neuere App',
      message: 'Aktualisiere Voltdeck und versuche es erneut.',
    },
    mtuTooSmall: {
      title: 'Dein Handy versteht diesen Roller nicht',
      message: 'Schalte Bluetooth aus und ein oder nimm ein anderes Handy.',
    },
  },
  actionErrors: {
    moving: 'Halte den Roller zuerst an.',
    noReply: 'Der Roller antwortet nicht. Versuche es erneut.',
    notConnected: 'Der Roller ist nicht verbunden. Schalte ihn ein und bleib in der Nähe.',
    unsupported: 'Dieser Roller unterstützt das nicht.',
    outOfRange: 'Der Roller erlaubt diesen Wert nicht.',
    updating: 'Warte, bis das Update fertig ist.',
    storageFailed: 'Speichern fehlgeschlagen. Schaffe Platz auf dem Handy und versuche es erneut.',
    refused: 'Das hat nicht geklappt. Bitte versuche es erneut.',
  },
  recoveredCode: {
    new: { title: 'Dein neuer Code gilt', message: 'Die Änderung kam an.' },
    old: {
      title: 'Dein alter Code gilt weiter',
      message: 'Die Änderung kam nicht an.',
    },
  },
};
