export const GAP = 12;
export const RADIUS = { row: 16, card: 20, field: 26, pill: 999 };
export const FIELD_HEIGHT = 52;
export const MIN_TARGET_SIZE = 44;

/** From this window width, Gear and Inbox show list and detail side by side. */
export const SPLIT_MIN_WIDTH = 768;
export const SHORT_WINDOW_HEIGHT = 500;
export const LIST_PANE_WIDTH = 375;
export const MAX_CONTENT_WIDTH = 560;

/** Scaling that still fits in bars and badges. Body text has no limit. */
export const MAX_COMPACT_FONT_SCALE = 1.4;

export const CENTERED_COLUMN = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
} as const;
