import { z } from 'zod';
import { message } from '../errors/validation';

const invalidDate = message('common.invalidDate');

export const daySchema = z.iso
  .date({ error: issue => (issue.input ? invalidDate : undefined) })
  .regex(/^(19|20)/, invalidDate);

export const monthSchema = z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/, invalidDate);
