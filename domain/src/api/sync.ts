import { z } from 'zod';

import {
  type Inspection,
  type InspectionFields,
  inspectionFieldsSchema,
} from '../records/inspection';
import { type Lease, type LeaseFields, leaseFieldsSchema } from '../records/lease';
import type { UploadedPhoto } from '../records/photo';
import { type Property, type PropertyFields, propertyFieldsSchema } from '../records/property';
import { idSchema, versionSchema } from '../records/record';
import { type Template, type TemplateFields, templateFieldsSchema } from '../records/template';
import type { CreditTxn } from './credits';

/** The record types that the app writes, parents first. Each is also its URL path segment. */
export const RECORD_TYPES = ['properties', 'templates', 'leases', 'inspections'] as const;

export type RecordType = (typeof RECORD_TYPES)[number];

export interface FieldsByType {
  properties: PropertyFields;
  templates: TemplateFields;
  leases: LeaseFields;
  inspections: InspectionFields;
}

export interface RecordsByType {
  properties: Property;
  templates: Template;
  leases: Lease;
  inspections: Inspection;
}

/** Each schema validates a record's editable fields and strips the others. */
export const FIELDS_SCHEMAS: { [Type in RecordType]: z.ZodType<FieldsByType[Type]> } = {
  properties: propertyFieldsSchema,
  templates: templateFieldsSchema,
  leases: leaseFieldsSchema,
  inspections: inspectionFieldsSchema,
};

/** The fields that a PUT body has beside the record's editable fields. */
export const writeMetadataSchema = z.object({ baseVersion: versionSchema, clientId: idSchema });

export type WriteMetadata = z.infer<typeof writeMetadataSchema>;

export interface Tombstone {
  recordType: RecordType | 'photos';
  id: string;
  version: number;
}

export interface SyncPage {
  cursor: number;
  hasMore: boolean;
  properties: Property[];
  templates: Template[];
  leases: Lease[];
  inspections: Inspection[];
  photos: UploadedPhoto[];
  creditTxns: CreditTxn[];
  tombstones: Tombstone[];
}
