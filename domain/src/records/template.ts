import { z } from 'zod';

import { LIMITS } from '../limits';
import { createTextSchema } from '../values/text';
import { createOrderedListSchema, idSchema, orderSchema, type RecordMetadata } from './record';

export const termSchema = z.object({
  id: idSchema,
  title: createTextSchema(LIMITS.termTitleLength).min(1, 'Enter a title'),
  body: createTextSchema(LIMITS.termBodyLength).min(1, 'Enter the text of this term'),
  order: orderSchema,
});

export const templateFieldsSchema = z.object({
  name: createTextSchema(LIMITS.nameLength).min(1, 'Enter a name for the template'),
  terms: createOrderedListSchema(termSchema, LIMITS.termCount).min(1, 'Add at least one term'),
});

export type Term = z.infer<typeof termSchema>;
export type TemplateFields = z.infer<typeof templateFieldsSchema>;
export type Template = TemplateFields & RecordMetadata;
