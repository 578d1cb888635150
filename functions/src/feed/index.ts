import { callable } from '../core/callable';

export const feed = callable('feed');
