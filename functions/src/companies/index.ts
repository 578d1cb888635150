import { callable } from '../core/callable';

export const companies = callable('companies');
