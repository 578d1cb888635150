import { callable } from '../core/callable';

export const register = callable('register');
