export const SPACE = { page: 16, card: 14, between: 10 } as const;
export const RADIUS = { input: 10, card: 12, sheet: 20, round: 999 } as const;

export const TOUCH_TARGET = 44;
export const CONTROL_HEIGHT = 48;
export const MOTION_MS = 220;

/** From this width the drawer stays open. */
export const WIDE_WINDOW = 900;
