import type { Translations } from '../en';

export const firmware: Translations['firmware'] = {
  title: 'Firmware',
  installed: 'Installiert',
  latest: 'Neueste',
  downloaded: 'Geladen',
  updateAvailable: 'Update verfügbar',
  readyToInstall: 'Bereit zur Installation',
  releaseNotes: 'Das ist neu',
  showMore: 'Mehr anzeigen',
  showLess: 'Weniger anzeigen',
  update: 'Aktualisieren',
  lock: 'Sperren',
  checkAgain: 'Erneut suchen',
  tryAgain: 'Erneut versuchen',

  checking: 'Suche nach Updates …',
  upToDate: {
    title: 'Dein Roller ist aktuell',
    message: 'Es gibt keine neuere Firmware für ihn.',
  },
  cannotCheck: 'Update-Suche nicht möglich',
  checkFailures: {
    offline: 'Dein Handy ist offline. Schalte WLAN oder mobile Daten ein.',
    unavailable: 'Der Update-Dienst antwortet nicht. Suche in ein paar Minuten erneut.',
    noRelease: 'Für dieses Modell gibt es gerade keine Firmware. Suche später erneut.',
  },
  installableOffline: 'Du kannst das geladene Update trotzdem installieren.',

  checklistTitle: 'Vor dem Update',
  checklist: {
    scooterBattery: 'Roller-Akku ab 50\u00a0%',
    lock: 'Roller gesperrt',
    standstill: 'Roller steht still',
    phoneBattery: 'Handy-Akku ab 20\u00a0%',
  },
  checklistStatuses: { met: 'In Ordnung', unmet: 'Noch nicht', unknown: 'Unbekannt' },

  updatingTo: (version) => `Update auf ${version}`,
  timeLeft: (duration) => `Noch etwa ${duration}`,
  partOfTotal: (part, total) => `${part} von ${total}`,
  attempt: (number, total) => `Versuch ${number} von ${total}`,
  stayOnScreen: 'Bleib in dieser Ansicht, bis das Update fertig ist.',
  phases: {
    downloading: {
      title: 'Update wird geladen',
      message: 'Lass die App geöffnet und bleib online.',
    },
    transferring: {
      title: 'Übertragung zum Roller',
      message: 'Lass die App geöffnet und dein Handy neben dem Roller.',
    },
    reconnecting: {
      title: 'Verbinde erneut …',
      message: 'Lass Roller und Bluetooth an. Das Update wird danach fortgesetzt.',
    },
    verifying: {
      title: 'Dein Roller startet neu',
      message: 'Das ist normal. Lass ihn an, während die neue Version geprüft wird.',
    },
  },
  steps: { downloading: 'Download', transferring: 'Übertragung', verifying: 'Prüfung' },
  stepStatuses: { completed: 'Fertig', active: 'Läuft', pending: 'Steht aus' },

  done: {
    title: 'Update installiert',
    message: (version) => `Dein Roller hat jetzt Version ${version}.`,
  },
  errors: {
    connection: {
      title: 'Verbinde zuerst den Roller',
      message: 'Schalte den Roller ein und bleib in der Nähe.',
    },
    scooterBattery: {
      title: 'Lade zuerst den Roller',
      message: 'Ein Update braucht mindestens 50\u00a0% Akku.',
    },
    phoneBattery: {
      title: 'Lade zuerst dein Handy',
      message: 'Dein Handy braucht mindestens 20\u00a0% Akku.',
    },
    standstill: {
      title: 'Halte zuerst den Roller an.',
      message: 'Er muss beim Update stillstehen.',
    },
    lock: {
      title: 'Roller erst sperren',
      message: 'Er bleibt beim Update gesperrt.',
    },
    downloadFailed: {
      title: 'Download fehlgeschlagen',
      message: 'Prüfe Internetverbindung und freien Speicherplatz und versuche es erneut.',
    },
    invalidFile: {
      title: 'Download beschädigt',
      message: 'Dein Roller behält seine Firmware. Versuche es erneut, um das Update neu zu laden.',
    },
    storageFailed: {
      title: 'Update nicht gespeichert',
      message: 'Gib Speicherplatz auf deinem Handy frei und versuche es erneut.',
    },
    rejected: {
      title: 'Der Roller lehnt das Update ab',
      message: 'Er behält seine Firmware. Frag deinen Händler, wenn das wieder passiert.',
    },
    transferFailed: {
      title: 'Update fehlgeschlagen',
      message:
        'Dein Roller behält seine bisherige Firmware. Schalte ihn aus und wieder ein und versuche es erneut.',
    },
    unconfirmed: {
      title: 'Der Roller meldet sich nicht',
      message:
        'Schalte ihn aus und wieder ein. Versuche es dann erneut, um zu sehen, ob das Update installiert ist.',
    },
  },
};
