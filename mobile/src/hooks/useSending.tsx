import {
  formatList,
  type Inspection,
  INSPECTION_TYPE_LABELS,
  INSPECTION_TYPES,
  listPhotoIds,
} from '@doorsill/domain';

import { UploadProgressSheet } from '../components/sending/UploadProgressSheet';
import { useSession } from '../contexts/runtimeContexts';
import { useOpenSheet } from '../contexts/SheetProvider';
import type { SendableDocument } from '../documents/sendableDocument';
import { NetworkError } from '../services/errors';
import { buildLeaseDocument, buildReportDocument } from '../services/sending/documentBuilders';
import { findInspection, listLeaseInspections } from '../stores/recordViews';
import { useDialogs } from './useDialogs';

/** Returns the Print and Email actions of leases and reports. */
export function useSending() {
  const session = useSession();
  const { printer, mailComposer } = session.services;
  const { askChoice, askConfirmation } = useDialogs();
  const openSheet = useOpenSheet();

  /** Syncs, so that the documents are current and their links exist. Rejects only offline. */
  async function requireConnection(): Promise<void> {
    await session.sync.syncNow().catch((error: unknown) => {
      if (error instanceof NetworkError) throw error;
    });
  }

  /** Resolves with false if the user decides to send later. */
  async function waitForUploads(inspections: Inspection[]): Promise<boolean> {
    const photoIds = inspections.flatMap(listPhotoIds);
    const { photos } = session.recordStore.getState();
    if (photoIds.every((photoId) => photoId in photos)) return true;
    const result = await openSheet<true>((close) => (
      <UploadProgressSheet photoIds={photoIds} onClose={close} />
    ));
    return result ?? false;
  }

  /** Resolves with undefined if the user dismisses the choice. */
  async function chooseReports(leaseId: string): Promise<Inspection[] | undefined> {
    const inspections = listLeaseInspections(session.recordStore.getState(), leaseId);
    const reports = INSPECTION_TYPES.flatMap(
      (type) => findInspection(inspections, type) ?? []
    ).filter(({ status }) => status === 'completed');
    // The share sheet takes one file.
    if (reports.length === 0 || !(await mailComposer.isAvailable())) return [];
    const reportNames = reports.map(
      ({ type }) => `${INSPECTION_TYPE_LABELS[type].toLowerCase()} report`
    );
    return askChoice({
      title: 'What do you want to attach?',
      choices: [
        { value: reports, title: formatList(['Lease', ...reportNames]), icon: 'documents-outline' },
        { value: [], title: 'Lease only', icon: 'document-text-outline' },
      ],
    });
  }

  async function shareDocument(document: SendableDocument): Promise<void> {
    const { recipients } = document.mailDraft;
    const isAccepted = await askConfirmation({
      title: 'No mail app is set up',
      message: `You can share the PDF through another app${recipients.length > 0 ? '. Send it to:' : '.'}`,
      items: recipients,
      confirmLabel: 'Share PDF',
    });
    if (isAccepted) await mailComposer.sharePdf(await printer.createPdf(document));
  }

  async function openComposer(
    document: SendableDocument,
    reports: Inspection[] = []
  ): Promise<void> {
    if (!(await mailComposer.isAvailable())) return shareDocument(document);
    const attachmentUris = [await printer.createPdf(document)];
    for (const { id } of reports) {
      attachmentUris.push(await printer.createPdf(await buildReportDocument(session, id)));
    }
    await mailComposer.composeMail(document.mailDraft, attachmentUris);
  }

  async function emailLease(leaseId: string): Promise<void> {
    await requireConnection();
    const reports = await chooseReports(leaseId);
    if (!reports || !(await waitForUploads(reports))) return;
    await openComposer(buildLeaseDocument(session, leaseId), reports);
  }

  async function emailReport(inspection: Inspection): Promise<void> {
    await requireConnection();
    // A move-out report also links the move-in's photos.
    const inspections = listLeaseInspections(session.recordStore.getState(), inspection.leaseId);
    const moveIn =
      inspection.type === 'moveOut' ? findInspection(inspections, 'moveIn') : undefined;
    if (!(await waitForUploads(moveIn ? [inspection, moveIn] : [inspection]))) return;
    await openComposer(await buildReportDocument(session, inspection.id));
  }

  async function printLease(leaseId: string): Promise<void> {
    await printer.printDocument(buildLeaseDocument(session, leaseId));
  }

  async function printReport(inspectionId: string): Promise<void> {
    await printer.printDocument(await buildReportDocument(session, inspectionId));
  }

  return { emailLease, emailReport, printLease, printReport };
}
