export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 };
export const RADII = { hero: 28, tile: 24, card: 20, field: 14, chip: 12, badge: 8, pill: 999 };
export const ICON_SIZES = { small: 16, medium: 20, large: 24 };

export const SCREEN_MARGIN = 20;
export const TOUCH_TARGET = 48;
export const BUTTON_HEIGHT = 56;
export const TAB_BAR_HEIGHT = 64;

export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.38;
