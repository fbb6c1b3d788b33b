import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { startFakeApi } from '../../../../../dev/testing/fakeApi';
import { navigateTo, renderApp } from '../../../../../dev/testing/renderApp';

/** The prop in which the platform's native switch receives its value. */
const VALUE_PROP = Platform.OS === 'android' ? 'on' : 'value';

const getEmailSwitch = () => screen.getByRole('switch', { name: 'E-mail updates' });

test('saves a toggle on the user record', async () => {
  const fakeApi = await startFakeApi();
  await renderApp(fakeApi);
  await navigateTo('Profile');

  fireEvent(getEmailSwitch(), 'valueChange', false);

  await waitFor(() => expect(fakeApi.listRequests('patch', '/me')[0]?.body).toEqual({ emailEnabled: false }));
});

test('restores a toggle and says why when saving fails', async () => {
  const fakeApi = await startFakeApi();
  fakeApi.fail('patch', '/me', 500, { code: 'internal', message: 'Something went wrong on our side.' });
  await renderApp(fakeApi);
  await navigateTo('Profile');

  fireEvent(getEmailSwitch(), 'valueChange', false);

  await screen.findByText('Something went wrong on our side.');
  await waitFor(() => expect(getEmailSwitch()).toHaveProp(VALUE_PROP, true));
});
