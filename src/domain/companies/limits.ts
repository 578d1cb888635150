export const MAX_NAMES_AT_ONCE = 200;
