import { buildAgreement, getLeaseProperty, getPhotoPageUrl, listPhotoIds } from '@doorsill/domain';

import { createLeaseDocument } from '../../documents/leaseDocument';
import { createReportDocument } from '../../documents/reportDocument';
import type { SendableDocument } from '../../documents/sendableDocument';
import { getEntry } from '../../stores/recordState';
import {
  createView,
  findInspection,
  findView,
  listLeaseInspections,
} from '../../stores/recordViews';
import type { Session } from '../session/session';

export function buildLeaseDocument({ recordStore }: Session, leaseId: string): SendableDocument {
  const state = recordStore.getState();
  const lease = createView(getEntry(state, 'leases', leaseId));
  const property = findView(state, 'properties', lease.propertyId);
  const template = findView(state, 'templates', lease.templateId);
  return createLeaseDocument(lease, buildAgreement(lease, property, template));
}

async function loadPhotos({ recordStore, photoFiles, thumbnails }: Session, photoIds: string[]) {
  await thumbnails.downloadThumbnails(photoIds);
  const entries = photoIds.map(async (photoId) => {
    const thumbnailBase64 = await photoFiles.readThumbnailBase64(photoId);
    const fullUrl = recordStore.getState().photos[photoId]?.fullUrl ?? null;
    return [photoId, { thumbnailBase64, fullUrl }] as const;
  });
  return new Map(await Promise.all(entries));
}

export async function buildReportDocument(
  session: Session,
  inspectionId: string
): Promise<SendableDocument> {
  const state = session.recordStore.getState();
  const inspection = createView(getEntry(state, 'inspections', inspectionId));
  const lease = createView(getEntry(state, 'leases', inspection.leaseId));
  const leaseMoveIn = findInspection(listLeaseInspections(state, lease.id), 'moveIn');
  const moveIn = inspection.type === 'moveOut' && leaseMoveIn ? leaseMoveIn : null;
  const photoIds = [...listPhotoIds(inspection), ...(moveIn ? listPhotoIds(moveIn) : [])];
  return createReportDocument({
    inspection,
    moveIn,
    lease,
    property: getLeaseProperty(lease, findView(state, 'properties', lease.propertyId)),
    photoPageUrl: getPhotoPageUrl(session.services.apiUrl, inspection.shareToken),
    photos: await loadPhotos(session, photoIds),
  });
}
