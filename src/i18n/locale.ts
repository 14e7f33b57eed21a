import { createDateFormatter, type DateFormatter } from './dateFormatter';
import { de } from './locales/de';
import { en, type Translations } from './locales/en';
import { createMeasurementFormatter, type MeasurementFormatter } from './measurementFormatter';
import type { Preferences } from '../types/preferences';

type Language = Exclude<Preferences['language'], 'system'>;

export type LocalePreferences = Pick<Preferences, 'language' | 'distanceUnit' | 'temperatureUnit'>;

export type Formatter = MeasurementFormatter & DateFormatter;

interface SystemLocaleSettings {
  /** In the order of the rider's preference. */
  locales: readonly { languageCode: string | null; regionCode: string | null }[];
  uses24hourClock: boolean | null;
}

interface Locale {
  translations: Translations;
  formatter: Formatter;
}

const TRANSLATIONS: Record<Language, Translations> = { en, de };

function isLanguage(languageCode: string | null): languageCode is Language {
  return languageCode !== null && languageCode in TRANSLATIONS;
}

export function createLocale(preferences: LocalePreferences, system: SystemLocaleSettings): Locale {
  const systemLanguage = system.locales.map((locale) => locale.languageCode).find(isLanguage);
  const language =
    preferences.language === 'system' ? (systemLanguage ?? 'en') : preferences.language;
  const regionCode = system.locales[0]?.regionCode;
  const languageTag = regionCode ? `${language}-${regionCode}` : language;
  const translations = TRANSLATIONS[language];

  return {
    translations,
    formatter: {
      ...createMeasurementFormatter(languageTag, preferences, translations.common.spokenUnits),
      ...createDateFormatter(languageTag, system.uses24hourClock, translations.common),
    },
  };
}
