import type { Handlers } from '../core/context';
import { create } from './create';
import { removeSeries, saveSeries } from './editSeries';
import { names } from './names';
import { people } from './people';
import { update } from './update';

export const handlers: Handlers<'companies'> = {
  create,
  names,
  people,
  update,
  saveSeries,
  removeSeries,
};
