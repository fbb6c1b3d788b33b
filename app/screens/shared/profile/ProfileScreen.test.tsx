import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { startFakeApi } from '../../../../dev/testing/fakeApi';
import { navigateTo, renderApp, setConnected } from '../../../../dev/testing/renderApp';

test('shows the role, positions and venues', async () => {
  await renderApp(await startFakeApi());

  await navigateTo('Profile');

  for (const text of ['Staff', 'Bartender', 'Harbor Bar']) expect(screen.getByText(text)).toBeOnTheScreen();
});

test('saves a language chosen offline once the connection returns', async () => {
  const fakeApi = await startFakeApi();
  await renderApp(fakeApi);
  await navigateTo('Profile');
  await setConnected(fakeApi, false);
  fireEvent.press(screen.getByRole('button', { name: /Language/ }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Deutsch' }));

  await setConnected(fakeApi, true);

  await waitFor(() => expect(fakeApi.listRequests('patch', '/me')[0]?.body).toEqual({ locale: 'de' }));
});

test('returns to the sign-in screen after a confirmed sign-out', async () => {
  await renderApp(await startFakeApi());
  await navigateTo('Profile');

  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));
  await screen.findByText('Sign out of Tapshift?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
