export const SPACING = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
} as const;

export const RADII = { tile: 10, control: 14, button: 16, card: 20, sheet: 28, pill: 999 } as const;

export const TOUCH_TARGET_SIZE = 44;
export const BUTTON_HEIGHT = 52;
export const ROW_HEIGHT = 54;

export const DURATIONS_MS = { quick: 180, sheet: 260, fill: 700 } as const;

/** The margins of a card that is a row of a full-width list. */
export const CARD_ROW_MARGINS = {
  marginHorizontal: SPACING.gutter,
  marginBottom: SPACING.md,
} as const;
