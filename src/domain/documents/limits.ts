export const MAX_MEGABYTES = 20;

export const MAX_PAGES = 300;

/** Recognition takes seconds a page, where a page's own text takes none. */
export const MAX_SCANNED_PAGES = 30;

/** Leaves room for a phone's 64-megapixel camera. */
export const MAX_MEGAPIXELS = 70;
