import { RECORD_TYPES, type RecordType } from '@doorsill/domain';
import { buildLease, buildProperty, buildTemplate } from '@doorsill/domain/src/testing/factories';
import { DELETION_PROMPTS } from '@doorsill/mobile/src/services/deletionPrompts';
import { getKeepMethod, listDiscardedEntries } from '@doorsill/mobile/src/services/sync/rejections';
import { getEntries } from '@doorsill/mobile/src/stores/recordState';
import {
  createView,
  findInspection,
  listLeaseInspections,
} from '@doorsill/mobile/src/stores/recordViews';
import { getSyncPage } from '@doorsill/server/src/testing/requests';
import type { TestUser } from '@doorsill/server/src/testing/testUser';

import { saveInspection } from './appScenarios';
import type { createSeededPicker } from './seededRandom';
import type { TestApp } from './testApp';

const FAULT_PREFIXES = ['PUT', 'PUT /inspections', 'GET /sync', 'DELETE', 'POST', 'POST /photos'];

interface Simulation {
  user: TestUser;
  pickElement: ReturnType<typeof createSeededPicker>;
  /** One unique string for each saved edit. */
  markers: string[];
  photoIds: string[];
  /** The copies that a user chose to delete, overwrite or discard. Their content may be missing. */
  abandonedCopies: unknown[];
}

/** Does what a screen allows, or nothing if the phone has no suitable record. */
type Action = (app: TestApp, simulation: Simulation) => unknown;

function listViews<Type extends RecordType>(app: TestApp, type: Type) {
  return Object.values(getEntries(app.session.recordStore.getState(), type)).map(createView);
}

function appendMarker(text: string, { markers }: Simulation): string {
  const marker = `<${markers.length}>`;
  markers.push(marker);
  return text + marker;
}

function pickDraftItem(app: TestApp, { pickElement }: Simulation) {
  const drafts = listViews(app, 'inspections').filter(({ status }) => status === 'draft');
  const inspection = pickElement(drafts);
  const item = inspection?.items[0];
  return item && { inspectionId: inspection.id, itemId: item.id, photos: item.photos };
}

const createLease: Action = async (app, { pickElement }) => {
  if (listViews(app, 'leases').length >= 2) return;
  const propertyId =
    pickElement(listViews(app, 'properties'))?.id ??
    (await app.createRecord('properties', buildProperty()));
  const templateId =
    pickElement(listViews(app, 'templates'))?.id ??
    (await app.createRecord('templates', buildTemplate()));
  await app.createRecord('leases', buildLease({ propertyId, templateId }));
};

const editProperty: Action = async (app, simulation) => {
  const property = simulation.pickElement(listViews(app, 'properties'));
  if (!property) return;
  const notes = appendMarker(property.notes, simulation);
  await app.editRecord('properties', property.id, { notes });
};

const editLease: Action = async (app, simulation) => {
  const lease = simulation.pickElement(listViews(app, 'leases'));
  if (!lease) return;
  if (lease.finalisedAt) return app.editRecord('leases', lease.id, { reminderDays: 7 });
  const landlord = { ...lease.landlord, name: appendMarker(lease.landlord.name, simulation) };
  await app.editRecord('leases', lease.id, { landlord });
};

const finaliseLease: Action = async (app, { pickElement }) => {
  const lease = pickElement(listViews(app, 'leases'));
  if (!lease) return;
  const step = await app.session.finalisation.prepareFinalise(lease.id);
  if (step.status === 'needsConfirmation') {
    await app.session.finalisation.finaliseLease(step.preview);
  }
};

const startInspection: Action = async (app, { pickElement }) => {
  const lease = pickElement(listViews(app, 'leases'));
  if (!lease) return;
  const inspections = listLeaseInspections(app.session.recordStore.getState(), lease.id);
  const type = findInspection(inspections, 'moveIn')?.status === 'completed' ? 'moveOut' : 'moveIn';
  if (!findInspection(inspections, type)) await saveInspection(app, { leaseId: lease.id, type });
};

const editComment: Action = async (app, simulation) => {
  const item = pickDraftItem(app, simulation);
  if (!item) return;
  await app.session.inspections.updateItem(item, ({ comment }) => ({
    comment: appendMarker(comment, simulation),
  }));
};

const takePhoto: Action = async (app, simulation) => {
  const item = pickDraftItem(app, simulation);
  if (item) simulation.photoIds.push(await app.takePhoto(item));
};

const removePhoto: Action = async (app, simulation) => {
  const item = pickDraftItem(app, simulation);
  const photo = item?.photos[0];
  if (!photo) return;
  simulation.abandonedCopies.push(photo);
  await app.session.inspections.removePhoto(item, photo.id);
};

const completeInspection: Action = async (app, simulation) => {
  const item = pickDraftItem(app, simulation);
  if (item) await app.session.inspections.completeInspection(item.inspectionId);
};

const deleteRecord: Action = async (app, { user, pickElement, abandonedCopies }) => {
  const { records, recordStore } = app.session;
  const entry = pickElement(
    RECORD_TYPES.flatMap((type) => Object.values(getEntries(recordStore.getState(), type)))
  );
  if (!entry) return;
  const { type, id } = entry;
  await records.prepareDeletion(type, id);
  if (!DELETION_PROMPTS[type](recordStore.getState(), id).confirmLabel) return;
  const page = await getSyncPage(user);
  const copies = RECORD_TYPES.flatMap((name) => [...page[name], ...listViews(app, name)]);
  abandonedCopies.push(
    getEntries(recordStore.getState(), type)[id],
    copies.filter((copy) => copy.id === id || ('leaseId' in copy && copy.leaseId === id))
  );
  await records.deleteRecord(type, id);
};

const keepCopy: Action = async (app, { pickElement, abandonedCopies }) => {
  const entry = pickElement(app.listRejections().filter(getKeepMethod));
  if (!entry) return;
  if (getKeepMethod(entry) === 'overwrite') abandonedCopies.push(entry.server);
  await app.keepCopy(entry.id);
};

export const discardCopy: Action = async (app, { pickElement, abandonedCopies }) => {
  const entry = pickElement(app.listRejections());
  if (!entry) return;
  const entries = listDiscardedEntries(app.session.recordStore.getState(), entry);
  abandonedCopies.push(entries.map(({ local }) => local));
  await app.discardCopy(entry.id);
};

const dropRequest: Action = (app, { pickElement }) =>
  app.phone.network.failRequest(pickElement(FAULT_PREFIXES) ?? '');

const dropResponse: Action = (app, { pickElement }) =>
  app.phone.network.dropResponse(pickElement(FAULT_PREFIXES) ?? '');

const syncApp: Action = (app) => app.syncRecords();

const restartApp: Action = (app) => app.restartRuntime().then(app.syncRecords);

/** An action that is listed several times is picked more often. */
export const SIMULATION_ACTIONS: readonly Action[] = [
  [createLease, editProperty, editLease, editLease, finaliseLease, deleteRecord, deleteRecord],
  [startInspection, startInspection, editComment, editComment, completeInspection],
  [takePhoto, takePhoto, removePhoto, keepCopy, keepCopy, keepCopy, discardCopy],
  [dropRequest, dropRequest, dropResponse, dropResponse, syncApp, syncApp, syncApp, restartApp],
].flat();
