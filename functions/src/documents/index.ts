import { callable } from '../core/callable';

export const documents = callable('documents');
