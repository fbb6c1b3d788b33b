import { fireEvent, screen } from '@testing-library/react-native';

import type { FakeApi } from '../fake-api/FakeApi';
import { addReportRoutes, readFormValues } from '../fake-api/reports';
import type { Services } from '../../app/services/types';
import { pressButton } from './clockScreen';
import { startFakeApi } from './fakeApi';
import { navigateTo, renderApp } from './renderApp';

export const TITLE = 'Broken glass rack';

export async function openReportTab(overrides: Partial<Services> = {}, userId = 'user-1') {
  const fakeApi = await startFakeApi({ id: userId });
  addReportRoutes(fakeApi);
  await renderApp(fakeApi, overrides);
  await navigateTo('Tabs', { screen: 'Report' });
  return fakeApi;
}

/** Restarts the app against a new server, which no request of the previous run can reach. */
export async function restartApp(overrides: Partial<Services> = {}) {
  screen.unmount();
  const fakeApi = await startFakeApi();
  addReportRoutes(fakeApi);
  await renderApp(fakeApi, overrides);
  return fakeApi;
}

export async function addPhotos(photoCount: number) {
  for (let position = 1; position <= photoCount; position++) {
    await pressButton('Gallery');
    await screen.findByText(`Photos · ${position} of 4`);
  }
}

export async function submitReport() {
  fireEvent.changeText(screen.getByLabelText('Title'), TITLE);
  await pressButton('Send to managers');
}

export function listUploadedValues(fakeApi: FakeApi, fieldName: string) {
  return fakeApi.listRequests('post', '/reports').flatMap(({ body }) => readFormValues(body, fieldName));
}
