import { fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { startFakeApi } from '../../dev/testing/fakeApi';
import { navigateTo, renderApp } from '../../dev/testing/renderApp';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

test('leads an owner without a venue to the web platform', async () => {
  const fakeApi = await startFakeApi({ role: 'owner', venues: [] });
  await renderApp(fakeApi);

  fireEvent.press(await screen.findByRole('button', { name: 'Open web platform' }));

  expect(openURL).toHaveBeenCalledWith(`${fakeApi.url}/admin/`);
});

test('refers staff without a venue to their manager', async () => {
  await renderApp(await startFakeApi({ venues: [] }));

  await navigateTo('ReportIssue');

  expect(await screen.findByText('Ask your manager to add you to a venue.')).toBeOnTheScreen();
});
