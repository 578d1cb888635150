// firestore.rules repeats the first two.
export const MAX_TITLE_LENGTH = 100;
export const MAX_BODY_LENGTH = 30_000;

export const MAX_PLACEHOLDERS = 100;
export const MAX_KEY_LENGTH = 200;
export const MAX_VALUE_LENGTH = 4000;
