export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  /** The screen margin. */
  xl: 20,
  xxl: 28,
};

export const radius = { sm: 10, md: 14, card: 20, sheet: 28, pill: 999 };

export const size = {
  border: 1,
  iconSm: 16,
  icon: 20,
  iconLg: 24,
  appIcon: 38,
  touchTarget: 44,
  button: 54,
  row: 58,
};

/** Below this window height, illustrations and the Gate's type shrink. */
export const COMPACT_HEIGHT = 700;

export const opacity = { pressed: 0.6, disabled: 0.45 };
