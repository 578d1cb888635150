import { callable } from '../core/callable';

export const account = callable('account');
