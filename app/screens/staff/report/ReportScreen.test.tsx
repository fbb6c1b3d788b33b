import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { addReportRoutes } from '../../../../dev/fake-api/reports';
import { cannedPhotoPicker, dataUriPhotoStorage } from '../../../../dev/stand-ins/photos';
import { pressButton } from '../../../../dev/testing/clockScreen';
import { navigateTo, setConnected } from '../../../../dev/testing/renderApp';
import {
  addPhotos,
  listUploadedValues,
  openReportTab,
  restartApp,
  submitReport,
  TITLE,
} from '../../../../dev/testing/reportScreen';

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
