export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { sm: 6, md: 10, lg: 16, xl: 28, full: 999 } as const;

export const sizes = {
  touchTarget: 48,
  button: 56,
  largeButton: 64,
  header: 68,
  maxContentWidth: 560,
} as const;

export const PRESSED_OPACITY = 0.7;

/** Above this system font scale, layouts stack elements that otherwise share a row. */
export const LARGE_FONT_SCALE = 1.3;
