import type { z } from 'zod';
import { problemOf } from '../errors/AppError';
import { message } from '../errors/validation';
import { typedAmount } from '../money/schemas';
import type { Payment } from './receipt';
import { paymentSchema } from './paymentSchema';

const typedSchema = paymentSchema.extend({ amount: typedAmount(paymentSchema.shape.amount) });

/** The form of a payment or a refund. What `refuseUnfit` throws shows under the field it names. */
export function typedPaymentSchema(
  refuseUnfit: (payment: Payment) => void,
): z.ZodType<Payment, z.input<typeof typedSchema>> {
  return typedSchema.superRefine((payment, context) => {
    try {
      refuseUnfit(payment);
    } catch (error) {
      const { code, params } = problemOf(error);
      context.addIssue({
        code: 'custom',
        path: [params?.field ?? 'amount'],
        message: message(code, params),
      });
    }
  });
}
