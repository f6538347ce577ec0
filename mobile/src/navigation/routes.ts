import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { ItemReference } from '../services/inspections/inspectionService';

export type LeaseFieldName =
  'landlord.name' | 'rentAmount' | 'depositAmount' | `tenants.${number}.name`;

export type TabRoutes = {
  Leases: undefined;
  Properties: undefined;
  Templates: undefined;
  Account: undefined;
};

/** An editor that is given an unused id creates the record under that id. */
export type StackRoutes = {
  SignIn: undefined;
  CodeEntry: { email: string };
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  LeaseDetail: { leaseId: string; shouldFinalise?: boolean };
  LeaseEditor: { leaseId: string; sourceLeaseId?: string; focusedField?: LeaseFieldName };
  LeaseFinalised: { leaseId: string };
  PropertyEditor: { propertyId: string; focusedField?: 'address' | 'spaces' };
  DefaultTemplate: undefined;
  TemplateEditor: { templateId: string; sourceTemplateId?: string; openTermId?: string };
  Inspection: { inspectionId: string };
  ReportPreview: { inspectionId: string };
  PhotoViewer: ItemReference & { photoIndex: number };
  /** `leaseId` is the draft that is waiting for a credit. */
  Purchase: { leaseId?: string };
  CreditHistory: undefined;
  Rejections: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = StackScreenProps<StackRoutes, Name>;
