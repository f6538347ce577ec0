import { FIELDS_SCHEMAS, type FieldsByType, type RecordType } from '@doorsill/domain';

import type { LocalCopy } from '../../stores/recordState';

/** Creates a queued copy. Throws if `fields` is invalid; drops fields that the server sets. */
export function createLocalCopy<Type extends RecordType>(
  type: Type,
  fields: FieldsByType[Type],
  baseVersion: number
): LocalCopy<Type> {
  return {
    fields: FIELDS_SCHEMAS[type].parse(fields),
    baseVersion,
    savedAt: new Date().toISOString(),
    rejection: null,
  };
}
