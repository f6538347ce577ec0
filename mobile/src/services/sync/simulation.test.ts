import { it, openApp } from '@doorsill/dev/testing/appFixtures';
import { saveInspection } from '@doorsill/dev/testing/appScenarios';
import { createSeededPicker } from '@doorsill/dev/testing/seededRandom';
import { discardCopy, SIMULATION_ACTIONS } from '@doorsill/dev/testing/simulationActions';
import { waitUntil } from '@doorsill/dev/testing/waitUntil';
import { listPhotoIds, RECORD_TYPES } from '@doorsill/domain';
import { getBalance, getSyncPage } from '@doorsill/server/src/testing/requests';
import { expect } from 'vitest';

import { createView } from '../../stores/recordViews';
import { listUnsyncedEntries } from '../../stores/unsyncedRecords';
import { getErrorCode, NetworkError } from '../errors';
import { buildReportDocument } from '../sending/documentBuilders';

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 3);
const STEP_COUNT = 80;
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);

async function runSteps(apps, simulation) {
  const { pickElement } = simulation;
  for (let step = 0; step < STEP_COUNT; step += 1) {
    try {
      await pickElement(SIMULATION_ACTIONS)(pickElement(apps), simulation);
    } catch (error) {
      if (!(error instanceof NetworkError) && getErrorCode(error) !== 'record_in_use') throw error;
    }
  }
}

/** Syncs until the server has a file for each listed photo and both phones have its last change. */
function syncUntilStable(apps, user) {
  return waitUntil(async () => {
    await Promise.allSettled(apps.map((app) => app.syncRecords()));
    const { cursor, inspections, photos } = await getSyncPage(user);
    const hasEveryPhoto = inspections.flatMap(listPhotoIds).length === photos.length;
    return hasEveryPhoto && apps.every((app) => getState(app).cursor === cursor);
  });
}

function getState(app) {
  return app.session.recordStore.getState();
}

async function expectNoLostEdit(apps, { user, markers, abandonedCopies }) {
  const localCopies = apps.flatMap((app) => listUnsyncedEntries(getState(app)));
  const json = JSON.stringify([await getSyncPage(user), localCopies, abandonedCopies]);
  expect(markers.filter((marker) => !json.includes(marker))).toEqual([]);
}

async function expectNoLostPhoto(apps, { user, photoIds, abandonedCopies }) {
  const fullSizeIds = await Promise.all(apps.map((app) => app.listPhotoFiles('full')));
  const json = JSON.stringify([(await getSyncPage(user)).photos, fullSizeIds, abandonedCopies]);
  expect(photoIds.filter((photoId) => !json.includes(photoId))).toEqual([]);
}

async function expectPrintableReports(app) {
  for (const id of Object.keys(getState(app).inspections)) {
    await expect(buildReportDocument(app.session, id)).resolves.toBeDefined();
  }
}

async function expectEqualToServer(app, user) {
  const page = await getSyncPage(user);
  const state = getState(app);
  for (const type of RECORD_TYPES) {
    const expectedViews = page[type].map((record) => ({ ...record, syncState: 'synced' }));
    expect(new Set(Object.values(state[type]).map(createView))).toEqual(new Set(expectedViews));
  }
  const listUrls = (photos) => photos.map(({ fullUrl }) => fullUrl).sort();
  expect(listUrls(Object.values(state.photos))).toEqual(listUrls(page.photos));
  expect(app.session.userStore.getState().credits).toBe(await getBalance(user));
}

it.for(SEEDS)('two phones converge and lose nothing with seed %i', async (seed, { app, user }) => {
  await saveInspection(app);
  await app.syncRecords();
  const apps = [app, await openApp(user)];
  const pickElement = createSeededPicker(seed);
  const simulation = { user, pickElement, markers: [], photoIds: [], abandonedCopies: [] };

  await runSteps(apps, simulation);
  apps.forEach(({ phone }) => phone.network.clearFaults());
  await syncUntilStable(apps, user);

  await expectNoLostEdit(apps, simulation);
  await expectNoLostPhoto(apps, simulation);
  await Promise.all(apps.map(expectPrintableReports));
  // A phone may differ from the server only by what "Couldn't sync" shows.
  while (apps.some(({ listRejections }) => listRejections().length > 0)) {
    for (const phoneApp of apps) await discardCopy(phoneApp, simulation);
    await syncUntilStable(apps, user);
  }
  for (const phoneApp of apps) await expectEqualToServer(phoneApp, user);
});
