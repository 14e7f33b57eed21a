import type { ReactElement } from 'react';

import { PreferencePicker } from '../components/settings/PreferencePicker';
import { Screen, Section, StatRow, StatTile } from '../components/ui';
import { useFormatter } from '../hooks/useFormatter';
import { usePreferences } from '../hooks/usePreferences';
import { useTranslations } from '../hooks/useTranslations';
import {
  DISTANCE_UNITS,
  LANGUAGE_PREFERENCES,
  TEMPERATURE_UNITS,
  THEME_PREFERENCES,
} from '../types/preferences';

const PREVIEW = { speedKmh: 20, distanceKm: 12.5, boardTempC: 35 };

export function DisplayScreen(): ReactElement {
  const { display } = useTranslations();
  const { formatSpeed, formatDistance, formatTemperature } = useFormatter();
  const { preferences, updatePreferences } = usePreferences();

  return (
    <Screen title={display.title}>
      <PreferencePicker
        title={display.theme}
        values={THEME_PREFERENCES}
        labels={display.themes}
        value={preferences.theme}
        onChange={(theme) => updatePreferences({ theme })}
      />
      <PreferencePicker
        title={display.language}
        values={LANGUAGE_PREFERENCES}
        labels={display.languages}
        value={preferences.language}
        onChange={(language) => updatePreferences({ language })}
      />
      <PreferencePicker
        title={display.distanceUnit}
        values={DISTANCE_UNITS}
        labels={display.distanceUnits}
        value={preferences.distanceUnit}
        onChange={(distanceUnit) => updatePreferences({ distanceUnit })}
      />
      <PreferencePicker
        title={display.temperatureUnit}
        values={TEMPERATURE_UNITS}
        labels={display.temperatureUnits}
        value={preferences.temperatureUnit}
        onChange={(temperatureUnit) => updatePreferences({ temperatureUnit })}
      />
      <Section title={display.preview}>
        <StatRow>
          <StatTile
            icon="speedometer-outline"
            label={display.speed}
            measurement={formatSpeed(PREVIEW.speedKmh)}
          />
          <StatTile
            icon="navigate-outline"
            label={display.distance}
            measurement={formatDistance(PREVIEW.distanceKm)}
          />
          <StatTile
            icon="thermometer-outline"
            label={display.controller}
            measurement={formatTemperature(PREVIEW.boardTempC)}
          />
        </StatRow>
      </Section>
    </Screen>
  );
}
