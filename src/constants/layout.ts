export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radii = { sm: 8, md: 12, lg: 16, xl: 20, pill: 999 } as const;

export const SCREEN_PADDING = 12;
export const CARD_PADDING = 16;
export const MIN_TOUCH_SIZE = 44;
export const POSTER_ASPECT_RATIO = 16 / 10;
export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.45;
export const CARD_SHADOW = "0 2px 10px rgba(15, 23, 42, 0.05)";
