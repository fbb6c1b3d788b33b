import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { cannedPhotoPicker, dataUriPhotoStorage } from '../../../../dev/stand-ins/photos';
import { pressButton } from '../../../../dev/testing/clockScreen';
import { startFakeApi } from '../../../../dev/testing/fakeApi';
import { navigateTo, renderApp } from '../../../../dev/testing/renderApp';
import {
  addPhotos,
  listUploadedValues,
  openReportTab,
  restartApp,
  TITLE,
} from '../../../../dev/testing/reportScreen';

const pendingPhotoPicker = { ...cannedPhotoPicker, getPendingPhotos: cannedPhotoPicker.choosePhotos };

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
