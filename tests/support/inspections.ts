import { uploadPhotos } from '@doorsill/dev/testing/uploadPhotos';
import {
  buildInspectionItem,
  buildItemPhoto,
  buildSpace,
} from '@doorsill/domain/src/testing/factories';
import {
  createInspection,
  createLease,
  createProperty,
} from '@doorsill/server/src/testing/requests';
import { screen } from '@testing-library/react-native';

import { pressButton } from './actions';
import { createAccount } from './backend';
import { openLease } from './leases';

/** Opens the editor of a new move-in of a property with `spaceLabels`. */
export async function startMoveIn(spaceLabels = ['Kitchen']) {
  const account = await createAccount();
  const spaces = spaceLabels.map((label, order) => buildSpace({ label, order }));
  const { id: propertyId } = await createProperty(account, { spaces });
  await createLease(account, { propertyId });
  const phone = await openLease(account);
  await pressButton('Move-in');
  return { account, phone };
}

/** Opens a lease whose move-in another phone completed, with one uploaded photo of the Kitchen. */
export async function openInspectedLease() {
  const account = await createAccount();
  const items = [buildInspectionItem({ comment: 'New worktop.', photos: [buildItemPhoto()] })];
  const moveIn = await createInspection(account, { status: 'completed', items });
  const [photoLinks] = await uploadPhotos(account, moveIn);
  return { account, photoLinks, phone: await openLease(account) };
}

export async function takePhoto(): Promise<void> {
  await pressButton('Take photo');
  await screen.findByLabelText(/^Photo 1, /);
}

export async function completeInspection(): Promise<void> {
  await pressButton('Complete');
  await screen.findByText(/^This locks the report/);
  await pressButton('Complete');
  await screen.findByLabelText('Report preview');
}
