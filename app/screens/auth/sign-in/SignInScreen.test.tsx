import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { startFakeApi } from '../../../../dev/testing/fakeApi';
import { launchApp } from '../../../../dev/testing/renderApp';

function submitCredentials(email = 'ana@example.com') {
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'a typed password');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

test('opens the tabs after a correct password', async () => {
  await launchApp(await startFakeApi());

  submitCredentials();

  expect(await screen.findByLabelText('Home')).toBeOnTheScreen();
});

test("shows the server's reason and keeps the input after a wrong password", async () => {
  const fakeApi = await startFakeApi();
  fakeApi.fail('post', '/auth/login', 401, {
    code: 'invalid_credentials',
    message: 'Incorrect e-mail or password',
  });
  await launchApp(fakeApi);

  submitCredentials();

  expect(await screen.findByText('Incorrect e-mail or password')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('ana@example.com');
});

test('flags a malformed e-mail address without a request', async () => {
  const fakeApi = await startFakeApi();
  await launchApp(fakeApi);

  submitCredentials('ana');

  expect(await screen.findByText('Enter a valid e-mail address.')).toBeOnTheScreen();
  expect(fakeApi.listRequests('post', '/auth/login')).toHaveLength(0);
});

test('sends one request for a double tap', async () => {
  const fakeApi = await startFakeApi();
  await launchApp(fakeApi);

  submitCredentials();
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');

  await screen.findByLabelText('Home');
  expect(fakeApi.listRequests('post', '/auth/login')).toHaveLength(1);
});

test('requests a reset link for the address typed on the sign-in form', async () => {
  const fakeApi = await startFakeApi();
  await launchApp(fakeApi);
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'ana@example.com');

  fireEvent.press(screen.getByRole('button', { name: 'Forgot password?' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Send link' }));

  await screen.findByText('Check your e-mail');
  expect(fakeApi.listRequests('post', '/auth/forgot')[0].body).toEqual({ email: 'ana@example.com' });
});

test("moves to the password with the keyboard's Next key", async () => {
  await launchApp(await startFakeApi());

  fireEvent(screen.getByLabelText('E-mail'), 'submitEditing');

  const focus = jest.mocked(TextInput.prototype.focus);
  await waitFor(() => expect(focus.mock.contexts.at(-1)?.props['aria-label']).toBe('Password'));
});
