import { fireEvent, screen } from '@testing-library/react-native';

import { buildCorrectionRequest, buildEntryDetail } from '../../../../dev/fake-api/timeReview';
import type { Schemas } from '../../../api/types';
import { startFakeApi } from '../../../../dev/testing/fakeApi';
import { navigateTo, renderApp } from '../../../../dev/testing/renderApp';

async function openRequestAsManager(overrides: Partial<Schemas['CorrectionRequestDetail']> = {}) {
  const fakeApi = await startFakeApi({ id: 'manager-1', role: 'manager' });
  const request = buildCorrectionRequest();
  fakeApi.on('get', '/correction-requests/{id}', () => ({
    request,
    hasOverlap: false,
    canDecide: true,
    ...overrides,
  }));
  fakeApi.on('patch', '/correction-requests/{id}', () => request);
  await renderApp(fakeApi);
  await navigateTo('CorrectionRequestDetail', { requestId: request.id });
  await screen.findByText(`“${request.reason}”`);
  return fakeApi;
}

test('shows how much time approval adds', async () => {
  await openRequestAsManager({ entry: buildEntryDetail().entry });

  expect(screen.getByText('+0:30')).toBeOnTheScreen();
});

test('disables approval while the times overlap another entry', async () => {
  await openRequestAsManager({ hasOverlap: true });

  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
});

test('sends a rejection with its comment', async () => {
  const fakeApi = await openRequestAsManager();

  fireEvent.press(screen.getByRole('button', { name: 'Reject' }));
  fireEvent.changeText(await screen.findByLabelText('Comment (optional)'), 'We were closed');
  fireEvent.press(screen.getByRole('button', { name: 'Reject request' }));

  await screen.findByText('Correction rejected');
  expect(fakeApi.listRequests('patch', '/correction-requests/{id}')[0]?.body).toEqual({
    status: 'rejected',
    comment: 'We were closed',
  });
});
