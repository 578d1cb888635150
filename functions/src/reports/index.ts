import { callable } from '../core/callable';

export const reports = callable('reports');
