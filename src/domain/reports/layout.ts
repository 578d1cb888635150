import { z } from 'zod';
import { message } from '../errors/validation';
import { METRICS } from './metrics';
import { PERIOD_KINDS } from './periods';

export const layoutSchema = z.object({
  metrics: z
    .array(z.enum(METRICS))
    .min(1, message('reports.noMetric'))
    .max(METRICS.length)
    .overwrite(chosen => METRICS.filter(metric => chosen.includes(metric))),
  period: z.enum(PERIOD_KINDS),
  compare: z.boolean(),
});

/** What a company's report shows. All its people share one. */
export type ReportLayout = z.infer<typeof layoutSchema>;

export const DEFAULT_LAYOUT: ReportLayout = {
  metrics: [...METRICS],
  period: 'month',
  compare: true,
};
