/** Where the functions run: Frankfurt, so that Romanian firms' records stay in the EU. */
export const REGION = 'europe-west3';
