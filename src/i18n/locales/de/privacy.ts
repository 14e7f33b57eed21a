import type { Translations } from '../en';

export const privacy: Translations['privacy'] = {
  title: 'Datenschutz',
  summary: {
    title: 'Deine Daten bleiben bei dir',
    message:
      'Nichts über dich oder deine Fahrten verlässt dieses Handy. Dein Standort wird nicht erfasst.',
  },
  storedSection: 'Auf diesem Handy gespeichert',
  sentSection: 'An den Voltdeck-Server gesendet',
  topics: {
    scooters: {
      title: 'Gespeicherte Roller',
      subtitle: 'Name, Modell, Bluetooth-Kennung, letzte Verbindung und letzter Sperrzustand.',
    },
    settings: {
      title: 'Einstellungen',
      subtitle:
        'Deine Anzeigeoptionen, die Einstellungen jedes Rollers und wann du die Sicherheitshinweise zuletzt bestätigt hast.',
    },
    codes: {
      title: 'Codes',
      subtitle:
        'Im geschützten Speicher des Handys, und nur wenn du es möchtest. Entfernst du einen Roller, wird sein Code gelöscht.',
    },
    wrongCodes: {
      title: 'Anzahl falscher Codes',
      subtitle:
        'Sie pausiert die Eingabe nach mehreren Fehlversuchen und bleibt deshalb auch nach dem Entfernen eines Rollers.',
    },
    firmwareFiles: {
      title: 'Geladene Firmware',
      subtitle: 'Damit du ein Update auch ohne Internet installieren kannst.',
    },
    rides: {
      title: 'Fahrten und gelernte Reichweite',
      subtitle:
        'Von Backups ausgenommen und gelöscht, wenn du den Roller entfernst. Unter „Fahrten“ kannst du die Aufzeichnung ausschalten.',
    },
    firmwareCheck: {
      title: 'Firmware-Abfrage',
      subtitle: 'Das Modell deines Rollers, um die neueste Firmware zu finden.',
    },
    firmwareDownload: {
      title: 'Firmware-Download',
      subtitle: 'Der Abruf der Update-Datei.',
    },
    crashReports: {
      title: 'Anonyme Absturzberichte',
      subtitle: 'Fehlertext und App-Version. Keine Kennungen, Codes oder Standorte.',
    },
  },
};
