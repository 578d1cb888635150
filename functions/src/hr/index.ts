import { callable } from '../core/callable';

export const hr = callable('hr');
