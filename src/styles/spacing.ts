export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const RADIUS = { sm: 8, md: 14, card: 20, sheet: 28, full: 999 } as const;
export const ICON_SIZE = { sm: 16, md: 20, lg: 24 } as const;

export const SCREEN_MARGIN = SPACING.xl;
export const MIN_TOUCH_TARGET = 48;
