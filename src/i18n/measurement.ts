/** A formatted quantity. The parts are separate because a screen sets them in different sizes. */
export interface Measurement {
  value: string;
  unit: string;
  spokenUnit: string;
}

/** Returns "6.4 km", with a no-break space. */
export function toText({ value, unit }: Measurement): string {
  return `${value}\u00a0${unit}`;
}

/** Returns "6.4 kilometres", for an accessibility label. */
export function toSpokenText({ value, spokenUnit }: Measurement): string {
  return `${value} ${spokenUnit}`;
}
