import { callable } from '../core/callable';

export const efactura = callable('efactura');
