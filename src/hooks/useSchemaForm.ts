import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { defaultMessage } from '../domain/errors/validation';

/** A form that is checked by a domain schema, and submits what the schema makes of it. */
export function useSchemaForm<Typed extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Typed>,
  defaultValues: NoInfer<Typed>,
): UseFormReturn<Typed, unknown, Parsed> {
  return useForm<Typed, unknown, Parsed>({
    resolver: zodResolver(schema, { error: defaultMessage }),
    defaultValues: defaultValues as DefaultValues<Typed>,
  });
}
