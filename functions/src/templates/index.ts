import { callable } from '../core/callable';

export const templates = callable('templates');
