export const MIN_TOUCH_SIZE = 44;
export const SCREEN_MARGIN = 16;
