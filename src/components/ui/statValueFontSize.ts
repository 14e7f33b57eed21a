import { typography } from '../../theme';

// Advance widths in Inter, as a fraction of the font size.
const DIGIT_WIDTH_EM = 0.65;
const SEPARATOR_WIDTH_EM = 0.28;
const UNIT_CHARACTER_WIDTH_EM = 0.55;
/** The gap before the unit, and a margin for a wide letter such as "W" or "m". */
const UNIT_MARGIN_EM = 0.65;

const MIN_INLINE_FONT_SIZE = 14;

/**
 * Returns the largest font size, up to the title size, at which `value` and `unit` fit
 * `availableWidth`. If that is too small to read, `value` takes the whole line and `unit` wraps.
 * `adjustsFontSizeToFit` would shrink the unit too, and has no such fallback.
 */
export function getStatValueFontSize(
  { value, unit }: { value: string; unit: string },
  availableWidth: number,
): number {
  const separatorCount = value.match(/[.,:’\s]/g)?.length ?? 0;
  const valueWidthEm =
    (value.length - separatorCount) * DIGIT_WIDTH_EM + separatorCount * SEPARATOR_WIDTH_EM;
  const unitWidth =
    (unit.length * UNIT_CHARACTER_WIDTH_EM + UNIT_MARGIN_EM) * typography.caption.fontSize;
  const inlineFontSize = (availableWidth - unitWidth) / valueWidthEm;
  const fontSize =
    inlineFontSize >= MIN_INLINE_FONT_SIZE ? inlineFontSize : availableWidth / valueWidthEm;
  return Math.min(typography.title.fontSize, Math.floor(fontSize));
}
