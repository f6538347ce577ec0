import {
  assignOrder,
  type TemplateFields,
  templateFieldsSchema,
  type Term,
} from '@doorsill/domain';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { RandomSource } from '../services/device/types';

/** A template with its terms ordered by their index. */
export interface TemplateFormValues {
  name: string;
  terms: Omit<Term, 'order'>[];
}

export type TemplateForm = UseFormReturn<TemplateFormValues, unknown, TemplateFields>;

export const templateFormSchema = z
  .custom<TemplateFormValues>()
  .transform(({ name, terms }): TemplateFields => ({ name, terms: assignOrder(terms) }))
  .pipe(templateFieldsSchema);

export function duplicateTemplate(source: TemplateFields, random: RandomSource): TemplateFields {
  return {
    name: `${source.name} (copy)`,
    terms: source.terms.map((term) => ({ ...term, id: random.createUuid() })),
  };
}
