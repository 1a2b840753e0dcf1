/** Leaves seven columns of 48 points on a phone that is 390 points wide. */
export const GRID_PADDING = 7;

/** A column cannot grow, so its text scales less than other text. */
export const MAX_GRID_FONT_SCALE = 1.5;
