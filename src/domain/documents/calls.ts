import { z } from 'zod';
import { type CallGroup, companyChange, companyQuery } from '../calls/definition';
import { message } from '../errors/validation';
import { idSchema } from '../identifiers/schemas';
import { optionalText } from '../text/schemas';
import { categorySchema, namingSchema, typeSchema, typesOf } from './document';
import { documentFiltersSchema, MAX_SEARCH_LENGTH, type SearchPage } from './search';

const documentChange = companyChange.extend({ documentId: idSchema });

export const documentsCalls = {
  /** The new document takes the file's id. Another id in the reply is that of an earlier copy. */
  add: {
    access: 'member',
    input: companyChange.extend({
      ...namingSchema.shape,
      fileId: idSchema,
      category: categorySchema.nullable(),
    }),
    output: z.custom<{ documentId: string; name: string }>(),
  },
  confirm: {
    access: 'member',
    input: documentChange
      .extend({ category: categorySchema, type: typeSchema })
      .refine(
        ({ category, type }) => typesOf(category).includes(type),
        message('documents.wrongType'),
      ),
    output: z.void(),
  },
  rename: { access: 'member', input: documentChange.extend(namingSchema.shape), output: z.void() },
  archive: { access: 'member', input: documentChange, output: z.void() },
  restore: { access: 'member', input: documentChange, output: z.void() },
  reread: { access: 'member', input: documentChange, output: z.void() },
  search: {
    access: 'member',
    input: companyQuery.extend({
      text: optionalText(MAX_SEARCH_LENGTH),
      filters: documentFiltersSchema,
      after: z
        .string()
        .regex(/^\d[\w-]{1,160}$/)
        .nullable(),
    }),
    output: z.custom<SearchPage>(),
  },
} satisfies CallGroup;
