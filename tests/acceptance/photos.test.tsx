import { buildPickedPhoto } from '@doorsill/dev/testing/testPhotos';
import { getSyncPage } from '@doorsill/server/src/testing/requests';
import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/actions';
import { startMoveIn, takePhoto } from '../support/inspections';

describe('a photo that is taken offline', () => {
  async function takePhotoOffline() {
    const context = await startMoveIn();
    context.phone.setConnected(false);
    await takePhoto();
    return context;
  }

  it('shows as pending', async () => {
    await takePhotoOffline();

    expect(screen.getByLabelText('Photo 1, upload pending')).toBeOnTheScreen();
  });

  it('is uploaded after reconnecting, with a full-size link that needs no token', async () => {
    const { account, phone } = await takePhotoOffline();

    phone.setConnected(true);
    await screen.findByLabelText('Photo 1, uploaded');

    const [{ fullUrl }] = (await getSyncPage(account)).photos;
    expect((await fetch(fullUrl)).headers.get('content-type')).toBe('image/jpeg');
  });
});

it('uploads a failed photo on "Retry"', async () => {
  const { phone } = await startMoveIn();
  phone.network.respondWithError('POST /photos', 'payload_too_large');
  await takePhoto();

  await pressButton('Retry');

  expect(await screen.findByLabelText('Photo 1, uploaded')).toBeOnTheScreen();
});

it('disables the camera and the gallery for a space with 20 photos', async () => {
  const { phone } = await startMoveIn();
  phone.setConnected(false);
  phone.photoPicker.queuedResults.push(Array.from({ length: 20 }, () => buildPickedPhoto()));

  await pressButton('Gallery');
  await screen.findByText(/^20 of 20 photos/);

  expect(screen.getByLabelText('Take photo')).toBeDisabled();
  expect(screen.getByLabelText('Gallery')).toBeDisabled();
});

it('reports a picked file that cannot be read', async () => {
  const { phone } = await startMoveIn();
  phone.photoPicker.queuedResults.push([buildPickedPhoto({ uri: 'file:///corrupt.heic' })]);

  await pressButton('Gallery');

  expect(await screen.findByText("1 photo couldn't be added")).toBeOnTheScreen();
});

it('removes a photo in the viewer after asking', async () => {
  await startMoveIn();
  await takePhoto();

  await pressButton(/^Photo 1, /);
  await pressButton('Remove photo');
  await pressButton('Remove');

  expect(await screen.findByText(/^0 of 20 photos/)).toBeOnTheScreen();
});

describe('a denied camera permission', () => {
  async function pressCameraButton() {
    const { phone } = await startMoveIn();
    phone.photoPicker.hasCameraPermission = false;
    await pressButton('Take photo');
    return phone;
  }

  it('offers the gallery', async () => {
    await pressCameraButton();

    await pressButton('Choose from gallery');

    expect(await screen.findByLabelText(/^Photo 1, /)).toBeOnTheScreen();
  });

  it('offers Settings', async () => {
    const phone = await pressCameraButton();

    await pressButton('Open Settings');

    expect(phone.linkOpener.settingsOpenCount).toBe(1);
  });
});
