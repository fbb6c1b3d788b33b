import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { addScheduleRoutes } from '../fake-api/schedule';
import type { Schemas } from '../../app/api/types';
import { startFakeApi } from './fakeApi';
import { navigateTo, renderApp } from './renderApp';

/** Opens the builder as a manager on the week of 18 January 2027, and waits for its data. */
export async function openBuilder(overrides: Partial<Schemas['ScheduleWeek']> = {}, fontScale = 1) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale } });
  const fakeApi = await startFakeApi({ role: 'manager' });
  const week = addScheduleRoutes(fakeApi, overrides);
  await renderApp(fakeApi);
  await navigateTo('Tabs', { screen: 'Schedule', params: { week: '2027-01-18' } });
  await screen.findByLabelText('Undo');
  return { fakeApi, week };
}

export async function pressControl(role: 'button' | 'checkbox' | 'radio' | 'tab', name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
}
