import { useCalendars, useLocales } from 'expo-localization';
import { createContext, type ReactElement, type ReactNode, useMemo } from 'react';

import { createLocale, type LocalePreferences } from '../i18n/locale';

export const LocaleContext = createContext(
  createLocale(
    { language: 'en', distanceUnit: 'km', temperatureUnit: 'celsius' },
    { locales: [], uses24hourClock: null },
  ),
);

interface LocaleProviderProps extends LocalePreferences {
  children: ReactNode;
}

export function LocaleProvider({
  language,
  distanceUnit,
  temperatureUnit,
  children,
}: LocaleProviderProps): ReactElement {
  const locales = useLocales();
  const [calendar] = useCalendars();
  // `calendar` also changes with the time zone, which Intl reads when a format is created.
  const locale = useMemo(
    () =>
      createLocale(
        { language, distanceUnit, temperatureUnit },
        { locales, uses24hourClock: calendar.uses24hourClock },
      ),
    [language, distanceUnit, temperatureUnit, locales, calendar],
  );

  return <LocaleContext value={locale}>{children}</LocaleContext>;
}
