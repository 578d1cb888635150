import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { DATA_FOLDER } from '../dataFolder';
import { registerIn } from './dataSet';

/** Made by `npm run register`, and too large for the repository. */
export const FULL_SET = join(DATA_FOLDER, 'register');
const STARTER_SET = join(DATA_FOLDER, 'register-starter');

export const companyRegister = registerIn(existsSync(FULL_SET) ? FULL_SET : STARTER_SET);
