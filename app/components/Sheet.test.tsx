import { fireEvent, screen } from '@testing-library/react-native';

import { startFakeApi } from '../../dev/testing/fakeApi';
import { navigateTo, renderApp } from '../../dev/testing/renderApp';

async function openLanguageSheet() {
  await renderApp(await startFakeApi());
  await navigateTo('Profile');
  fireEvent.press(screen.getByRole('button', { name: /Language/ }));
  await screen.findByRole('radio', { name: 'Deutsch' });
}

test('hides the screen behind it from screen readers', async () => {
  await openLanguageSheet();

  expect(screen.queryByRole('button', { name: 'Sign out' })).not.toBeOnTheScreen();
});

test('exposes the screen again once it is closed', async () => {
  await openLanguageSheet();

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(await screen.findByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
});
