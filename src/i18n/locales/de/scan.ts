import type { Translations } from '../en';

export const scan: Translations['scan'] = {
  title: 'Roller finden',
  searching: 'Suche Roller in der Nähe …',
  nearby: 'In der Nähe',
  known: 'Bekannt',
  serial: (serial) => `Nr. ${serial}`,
  signal: (level, maxLevel) => `Signal ${level} von ${maxLevel}`,
  empty: 'Kein Roller gefunden. Schalte den Roller ein und bleib höchstens 2 m entfernt.',
  emptyHint: 'Vielleicht ist ein anderes Handy mit ihm verbunden.',
  continue: 'Weiter',
  tryAgain: 'Erneut versuchen',
  blockers: {
    notRequested: {
      title: 'Per Bluetooth verbinden',
      message:
        'Voltdeck findet und steuert deinen Roller per Bluetooth. Gleich fragt dein Handy nach der Erlaubnis. Dein Standort wird nie erfasst.',
    },
    poweredOff: {
      title: 'Bluetooth ist aus',
      message: 'Voltdeck spricht per Bluetooth mit deinem Roller. Schalte es zum Verbinden ein.',
    },
    permissionDenied: {
      title: 'Bluetooth-Erlaubnis nötig',
      message: 'Ohne sie kann Voltdeck deinen Roller weder finden noch verbinden.',
    },
    permissionBlocked: {
      title: 'Bluetooth-Erlaubnis fehlt',
      message: 'Erlaube Voltdeck in den Einstellungen deines Handys, Bluetooth zu nutzen.',
    },
    unsupported: {
      title: 'Bluetooth nicht verfügbar',
      message: 'Dieses Handy hat kein Bluetooth Low Energy. Nimm zum Verbinden ein anderes.',
    },
    locationOff: {
      title: 'Standort ist aus',
      message:
        'Diese Android-Version findet Bluetooth-Geräte nur mit eingeschaltetem Standort. Voltdeck liest ihn nie.',
    },
    scanFailed: {
      title: 'Suche abgebrochen',
      message: 'Dein Handy konnte nicht nach Rollern suchen. Warte kurz und versuche es erneut.',
    },
  },
};
