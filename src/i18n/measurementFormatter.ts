import type { Translations } from './locales/en';
import type { Measurement } from './measurement';
import type { Preferences } from '../types/preferences';

const KM_PER_MILE = 1.609344;
const BYTES_PER_KB = 1024;
const BYTES_PER_MB = 1024 * BYTES_PER_KB;

type SpokenUnits = Translations['common']['spokenUnits'];

/** Every parameter is metric; every result is in the rider's units. */
export interface MeasurementFormatter {
  convertSpeed: (speedKmh: number) => number;

  /** `fractionDigits` defaults to 1. */
  formatSpeed: (speedKmh: number, fractionDigits?: number) => Measurement;
  /** `fractionDigits` defaults to 1. */
  formatDistance: (distanceKm: number, fractionDigits?: number) => Measurement;
  formatTemperature: (temperatureC: number) => Measurement;
  formatEnergyPerDistance: (whPerKm: number) => Measurement;
  formatVoltage: (voltageV: number) => Measurement;
  formatCurrent: (currentA: number) => Measurement;

  /** `fractionDigits` defaults to 0. */
  formatNumber: (value: number, fractionDigits?: number) => string;
  formatPercent: (valuePct: number) => Measurement;
  formatPower: (powerW: number) => Measurement;
  formatEnergy: (energyWh: number) => Measurement;

  /** "45 s", "24 min" or "1:05 h". */
  formatDuration: (durationMs: number) => Measurement;
  /** "256 KB" or "1.5 MB". `totalBytes` selects the unit, so that a part matches its total. */
  formatByteSize: (sizeBytes: number, totalBytes?: number) => Measurement;
  /** "m:ss", rounded up so that "0:00" appears only when no time remains. */
  formatCountdown: (remainingMs: number) => string;
}

/** Formats seconds as "m:ss", or minutes as "h:mm". */
function formatBase60(count: number): string {
  return `${Math.floor(count / 60)}:${String(count % 60).padStart(2, '0')}`;
}

export function createMeasurementFormatter(
  languageTag: string,
  units: Pick<Preferences, 'distanceUnit' | 'temperatureUnit'>,
  spokenUnits: SpokenUnits,
): MeasurementFormatter {
  const usesMiles = units.distanceUnit === 'mi';
  const usesFahrenheit = units.temperatureUnit === 'fahrenheit';
  const numberFormats: Record<number, Intl.NumberFormat> = {};

  function formatNumber(value: number, fractionDigits = 0): string {
    const numberFormat = (numberFormats[fractionDigits] ??= new Intl.NumberFormat(languageTag, {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    }));
    // Intl keeps the sign of a negative value that rounds to zero.
    const roundsToZero = Math.abs(value) * 10 ** fractionDigits < 0.5;
    return numberFormat.format(roundsToZero ? 0 : value);
  }

  function formatQuantity(value: number, digits: number, unit: keyof SpokenUnits): Measurement {
    return { value: formatNumber(value, digits), unit, spokenUnit: spokenUnits[unit] };
  }

  function convertDistance(distanceKm: number): number {
    return usesMiles ? distanceKm / KM_PER_MILE : distanceKm;
  }

  function convertTemperature(temperatureC: number): number {
    return usesFahrenheit ? temperatureC * 1.8 + 32 : temperatureC;
  }

  function formatDuration(durationMs: number): Measurement {
    const seconds = Math.round(durationMs / 1000);
    const minutes = Math.round(durationMs / 60_000);
    if (seconds < 60) return formatQuantity(seconds, 0, 's');
    if (minutes < 60) return formatQuantity(minutes, 0, 'min');
    return { value: formatBase60(minutes), unit: 'h', spokenUnit: spokenUnits.h };
  }

  return {
    convertSpeed: convertDistance,
    formatNumber,
    formatDuration,
    formatSpeed: (speedKmh, digits = 1) =>
      formatQuantity(convertDistance(speedKmh), digits, usesMiles ? 'mph' : 'km/h'),
    formatDistance: (distanceKm, digits = 1) =>
      formatQuantity(convertDistance(distanceKm), digits, units.distanceUnit),
    formatTemperature: (temperatureC) =>
      formatQuantity(convertTemperature(temperatureC), 1, usesFahrenheit ? '°F' : '°C'),
    formatEnergyPerDistance: (whPerKm) =>
      formatQuantity(whPerKm / convertDistance(1), 1, `Wh/${units.distanceUnit}`),
    formatVoltage: (voltageV) => formatQuantity(voltageV, 1, 'V'),
    formatCurrent: (currentA) => formatQuantity(currentA, 1, 'A'),
    formatPercent: (valuePct) => formatQuantity(valuePct, 0, '%'),
    formatPower: (powerW) => formatQuantity(powerW, 0, 'W'),
    formatEnergy: (energyWh) => formatQuantity(energyWh, 0, 'Wh'),
    formatByteSize: (sizeBytes, totalBytes = sizeBytes) =>
      totalBytes < BYTES_PER_MB
        ? formatQuantity(sizeBytes / BYTES_PER_KB, 0, 'KB')
        : formatQuantity(sizeBytes / BYTES_PER_MB, 1, 'MB'),
    formatCountdown: (remainingMs) => formatBase60(Math.max(0, Math.ceil(remainingMs / 1000))),
  };
}
