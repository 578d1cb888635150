// firestore.rules repeats the first two.
export const LONGEST_TITLE = 100;
export const LONGEST_BODY = 30_000;

export const MOST_PLACEHOLDERS = 100;
export const LONGEST_KEY = 200;
export const LONGEST_VALUE = 4000;
