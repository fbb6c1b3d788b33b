import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { FakeApi } from '../../../../dev/fake-api/FakeApi';
import { addReportRoutes, readFormValues } from '../../../../dev/fake-api/reports';
import { cannedPhotoPicker, dataUriPhotoStorage } from '../../../../dev/stand-ins/photos';
import type { Services } from '../../../services/types';
import { pressButton } from '../../../../dev/testing/clockScreen';
import { startFakeApi } from '../../../../dev/testing/fakeApi';
import { navigateTo, renderApp, setConnected } from '../../../../dev/testing/renderApp';

const TITLE = 'Broken glass rack';
const pendingPhotoPicker = { ...cannedPhotoPicker, getPendingPhotos: cannedPhotoPicker.choosePhotos };

async function openReportTab(overrides: Partial<Services> = {}, userId = 'user-1') {
  const fakeApi = await startFakeApi({ id: userId });
  addReportRoutes(fakeApi);
  await renderApp(fakeApi, overrides);
  await navigateTo('Tabs', { screen: 'Report' });
  return fakeApi;
}

/** Restarts the app against a new server, which no request of the previous run can reach. */
async function restartApp(overrides: Partial<Services> = {}) {
  screen.unmount();
  const fakeApi = await startFakeApi();
  addReportRoutes(fakeApi);
  await renderApp(fakeApi, overrides);
  return fakeApi;
}

async function addPhotos(photoCount: number) {
  for (let position = 1; position <= photoCount; position++) {
    await pressButton('Gallery');
    await screen.findByText(`Photos · ${position} of 4`);
  }
}

async function submitReport() {
  fireEvent.changeText(screen.getByLabelText('Title'), TITLE);
  await pressButton('Send to managers');
}

function listUploadedValues(fakeApi: FakeApi, fieldName: string) {
  return fakeApi.listRequests('post', '/reports').flatMap(({ body }) => readFormValues(body, fieldName));
}

test('sends a damage report with two photos and lists it as open', async () => {
  const fakeApi = await openReportTab();
  fireEvent.press(screen.getByRole('radio', { name: 'Damage' }));
  await addPhotos(2);

  await submitReport();

  expect(await screen.findByText('Open')).toBeOnTheScreen();
  expect(listUploadedValues(fakeApi, 'type')).toEqual(['damage']);
  expect(listUploadedValues(fakeApi, 'photos')).toHaveLength(2);
});

test('requires a title', async () => {
  await openReportTab();

  await pressButton('Send to managers');

  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
});

test('offers no fifth photo', async () => {
  await openReportTab();

  await addPhotos(4);

  expect(screen.queryByRole('button', { name: 'Gallery' })).not.toBeOnTheScreen();
});

test('keeps the input during a look at the list', async () => {
  await openReportTab();
  fireEvent.changeText(screen.getByLabelText('Title'), TITLE);
  fireEvent.press(screen.getByRole('tab', { name: 'My reports' }));
  await screen.findByText('No reports yet');

  fireEvent.press(screen.getByRole('tab', { name: 'New report' }));

  expect(screen.getByLabelText('Title')).toHaveDisplayValue(TITLE);
});

describe('camera permission', () => {
  test('is explained before the system asks', async () => {
    const requestCameraPermission = jest.fn(async () => true);
    await openReportTab({
      photoPicker: {
        ...cannedPhotoPicker,
        getCameraPermission: async () => 'undetermined',
        requestCameraPermission,
      },
    });
    await pressButton('Camera');
    await screen.findByText(/Your phone will ask for permission/);
    expect(requestCameraPermission).not.toHaveBeenCalled();

    await pressButton('Continue');

    expect(await screen.findByText('Photos · 1 of 4')).toBeOnTheScreen();
  });

  test('offers Settings once it is denied', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await openReportTab({ photoPicker: { ...cannedPhotoPicker, getCameraPermission: async () => 'denied' } });
    await pressButton('Camera');

    await pressButton('Open Settings');

    expect(openSettings).toHaveBeenCalled();
  });
});

test('says so when a photo cannot be read', async () => {
  await openReportTab({
    photoPicker: { ...cannedPhotoPicker, choosePhotos: () => Promise.reject(new Error('unreadable')) },
  });

  await pressButton('Gallery');

  expect(await screen.findByText(/The photo couldn’t be added/)).toBeOnTheScreen();
});

describe('the draft', () => {
  const deletePhoto = jest.fn(async () => undefined);

  async function restartOnReportTab() {
    const fakeApi = await restartApp();
    await navigateTo('Tabs', { screen: 'Report' });
    return fakeApi;
  }

  function expectEmptyForm() {
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
    expect(screen.getByText('Photos · 0 of 4')).toBeOnTheScreen();
  }

  async function discardDraft() {
    await pressButton('Discard draft');
    await pressButton('Discard report');
    await screen.findByText('Photos · 0 of 4');
  }

  beforeEach(async () => {
    deletePhoto.mockClear();
    await openReportTab({ photoStorage: { ...dataUriPhotoStorage, deletePhoto } });
    fireEvent.press(screen.getByRole('radio', { name: 'Damage' }));
    fireEvent.changeText(screen.getByLabelText('Title'), TITLE);
    fireEvent.changeText(screen.getByLabelText('Description (optional)'), 'Behind the bar');
    await addPhotos(2);
  });

  test('is sent in full after a restart', async () => {
    const fakeApi = await restartOnReportTab();

    await pressButton('Send to managers');

    await screen.findByText('Open');
    expect(['type', 'title', 'description'].flatMap((name) => listUploadedValues(fakeApi, name))).toEqual([
      'damage',
      TITLE,
      'Behind the bar',
    ]);
    expect(listUploadedValues(fakeApi, 'photos')).toHaveLength(2);
  });

  test('is not shown to another user', async () => {
    screen.unmount();

    await openReportTab({}, 'user-2');

    expectEmptyForm();
  });

  test('does not return after it was sent', async () => {
    await pressButton('Send to managers');
    await screen.findByText('Open');

    await restartOnReportTab();

    expectEmptyForm();
  });

  test('does not return after it was discarded', async () => {
    await discardDraft();

    await restartOnReportTab();

    expectEmptyForm();
  });

  test('leaves an empty form when it is discarded after a restart', async () => {
    await restartOnReportTab();

    await discardDraft();

    await waitFor(expectEmptyForm);
  });

  test('deletes its photo files when it is discarded', async () => {
    await discardDraft();

    await waitFor(() => expect(deletePhoto).toHaveBeenCalledTimes(2));
  });

  test('deletes the file of a removed photo', async () => {
    await pressButton('Remove photo 1');

    await waitFor(() => expect(deletePhoto).toHaveBeenCalledTimes(1));
    expect(screen.getByText('Photos · 1 of 4')).toBeOnTheScreen();
  });

  test('opens with the photo that was taken while Android ended the app', async () => {
    await restartApp({ photoPicker: pendingPhotoPicker });

    expect(await screen.findByText('Photos · 3 of 4')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue(TITLE);
  });

  test('is kept if the pending photo cannot be read', async () => {
    const getPendingPhotos = () => Promise.reject(new Error('unreadable'));
    await restartApp({ photoPicker: { ...cannedPhotoPicker, getPendingPhotos } });

    await navigateTo('Tabs', { screen: 'Report' });

    expect(screen.getByText('Photos · 2 of 4')).toBeOnTheScreen();
  });
});

test('a pending photo opens the form for a manager, who has no Report tab', async () => {
  await renderApp(await startFakeApi({ role: 'manager' }), { photoPicker: pendingPhotoPicker });

  expect(await screen.findByText('Photos · 1 of 4')).toBeOnTheScreen();
});

describe('the queue', () => {
  async function queueReportOffline() {
    const fakeApi = await openReportTab();
    await addPhotos(1);
    await setConnected(fakeApi, false);
    await submitReport();
    await screen.findByText('Waiting to send');
    return fakeApi;
  }

  test('sends a report when the connection returns', async () => {
    const fakeApi = await queueReportOffline();

    await setConnected(fakeApi, true);

    expect(await screen.findByText('Open')).toBeOnTheScreen();
  });

  test('sends a report and its photo after a restart', async () => {
    await queueReportOffline();

    const fakeApi = await restartApp();

    await waitFor(() => expect(listUploadedValues(fakeApi, 'photos')).toHaveLength(1));
  });

  test('warns before sign-out', async () => {
    await queueReportOffline();
    await navigateTo('Profile');

    await pressButton('Sign out');

    expect(await screen.findByText(/1 report hasn’t been sent/)).toBeOnTheScreen();
  });

  test('neither shows nor sends another user’s report', async () => {
    await queueReportOffline();
    screen.unmount();

    const otherUserApi = await openReportTab({}, 'user-2');
    fireEvent.press(screen.getByRole('tab', { name: 'My reports' }));

    expect(await screen.findByText('No reports yet')).toBeOnTheScreen();
    expect(otherUserApi.listRequests('post', '/reports')).toEqual([]);
  });

  test('repeats a failed upload with the same clientId', async () => {
    const fakeApi = await openReportTab();
    fakeApi.fail('post', '/reports', 500, { code: 'internal', message: 'Failure' });
    await submitReport();
    await waitFor(() => expect(fakeApi.listRequests('post', '/reports')).not.toEqual([]));

    addReportRoutes(fakeApi);

    await screen.findByText('Open');
    expect(new Set(listUploadedValues(fakeApi, 'clientId')).size).toBe(1);
  });

  test('deletes the phone’s copy of a photo after the upload', async () => {
    const deletePhoto = jest.fn(async () => undefined);
    await openReportTab({ photoStorage: { ...dataUriPhotoStorage, deletePhoto } });
    await addPhotos(1);

    await submitReport();

    await waitFor(() => expect(deletePhoto).toHaveBeenCalledTimes(1));
  });

  test('keeps a refused report with the reason until it is discarded', async () => {
    const fakeApi = await openReportTab();
    fakeApi.fail('post', '/reports', 422, { code: 'photo_not_jpeg', message: 'Photos must be JPEG images.' });
    await submitReport();
    await screen.findByText('Not sent. Photos must be JPEG images.');

    await pressButton('Discard');
    await pressButton('Discard report');

    expect(await screen.findByText('No reports yet')).toBeOnTheScreen();
  });
});
