import { join } from 'node:path';

/** Deployed with the functions. This file lies as deep as the bundle, so the path holds in both. */
export const DATA_FOLDER = join(__dirname, '..', 'data');
