import {
  assignOrder,
  type PropertyFields,
  propertyFieldsSchema,
  type Space,
} from '@doorsill/domain';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

/** A property with its address as one text, and its spaces ordered by their index. */
interface PropertyFormValues extends Omit<PropertyFields, 'addressLines' | 'spaces'> {
  address: string;
  spaces: Omit<Space, 'order'>[];
}

export type PropertyForm = UseFormReturn<PropertyFormValues, unknown, PropertyFields>;

/** Applies `propertyFieldsSchema`, and reports an error in any address line on `address`. */
export const propertyFormSchema = z.custom<PropertyFormValues>().transform((values, context) => {
  const { data, error } = propertyFieldsSchema.safeParse({
    ...values,
    addressLines: values.address.split('\n'),
    spaces: assignOrder(values.spaces),
  });
  error?.issues.forEach(({ path, message }) =>
    context.addIssue({
      code: 'custom',
      path: path[0] === 'addressLines' ? ['address'] : path,
      message,
    })
  );
  return data ?? z.NEVER;
});

export function createPropertyFormValues(property: PropertyFields | undefined): PropertyFormValues {
  if (!property) return { name: '', address: '', type: 'apartment', notes: '', spaces: [] };
  const { name, addressLines, type, notes, spaces } = property;
  return { name, address: addressLines.join('\n'), type, notes, spaces };
}
