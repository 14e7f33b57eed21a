import type { Translations } from '../en';

export const display: Translations['display'] = {
  title: 'Anzeige und Einheiten',
  preview: 'Vorschau',
  speed: 'Tempo',
  controller: 'Controller',
  theme: 'Design',
  themes: { system: 'System', dark: 'Dunkel', light: 'Hell' },
  language: 'Sprache',
  languages: { system: 'System', en: 'English', de: 'Deutsch' },
  distance: 'Strecke',
  distanceUnit: 'Tempo und Strecke',
  distanceUnits: { km: 'Kilometer', mi: 'Meilen' },
  temperatureUnit: 'Temperatur',
  temperatureUnits: { celsius: 'Celsius', fahrenheit: 'Fahrenheit' },
};
