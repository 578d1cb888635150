import { callable } from '../core/callable';

export const settings = callable('settings');
