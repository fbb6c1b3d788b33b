import { fireEvent, screen, within } from '@testing-library/react-native';

import { addRequestRoutes } from '../fake-api/requests';
import type { Schemas } from '../../app/api/types';
import { startFakeApi } from './fakeApi';

/** Starts a fake API on which nobody has requests yet. */
export async function startRequestsApi(profile: Partial<Schemas['Profile']> = {}) {
  const fakeApi = await startFakeApi(profile);
  addRequestRoutes(fakeApi);
  return fakeApi;
}

export async function pressSheetButton(sheetTitle: string, buttonName: string) {
  const sheet = await screen.findByLabelText(sheetTitle);
  fireEvent.press(within(sheet).getByRole('button', { name: buttonName }));
}
