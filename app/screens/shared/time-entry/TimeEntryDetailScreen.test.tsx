import { fireEvent, screen } from '@testing-library/react-native';

import { buildEntryDetail } from '../../../../dev/fake-api/timeReview';
import type { Schemas } from '../../../api/types';
import { startFakeApi } from '../../../../dev/testing/fakeApi';
import { navigateTo, renderApp } from '../../../../dev/testing/renderApp';

const manager = { id: 'manager-1', role: 'manager' } as const;

async function openEntry(detail: Schemas['TimeEntryDetail'], profile: Partial<Schemas['Profile']> = {}) {
  const fakeApi = await startFakeApi(profile);
  fakeApi.on('get', '/time-entries/{id}', () => detail);
  await renderApp(fakeApi);
  await navigateTo('TimeEntryDetail', { entryId: detail.entry.id });
  await screen.findByText('Clock-in');
  return fakeApi;
}

test('offers the employee a request and no manager action', async () => {
  await openEntry(buildEntryDetail({ flags: ['offSite'] }));

  expect(screen.getByRole('button', { name: 'Request a correction' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Accept|Void/ })).not.toBeOnTheScreen();
});

test('offers no request while the employee is still clocked in', async () => {
  const clockInAt = new Date(Date.now() - 3_600_000).toISOString();

  await openEntry(buildEntryDetail({ status: 'open', clockInAt, clockOutAt: undefined }));

  expect(screen.getByText(/Request a correction after you clock out/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Request a correction' })).not.toBeOnTheScreen();
});

test('shows the earlier times and the reason of a correction', async () => {
  const { entry } = buildEntryDetail();
  const change: Schemas['TimeEntryChange'] = {
    action: 'correct',
    actorName: 'Marta Keller',
    reason: 'Came early',
    before: { ...entry, clockInAt: '2026-10-14T16:30:00Z' },
    after: entry,
    createdAt: '2026-10-15T08:00:00Z',
  };

  await openEntry(buildEntryDetail({}, { history: [change] }));

  expect(screen.getByText('Before: 18:30 – 02:00 · 7:30 h')).toBeOnTheScreen();
  expect(screen.getByText('“Came early”')).toBeOnTheScreen();
});

test('accepts the version that the manager sees', async () => {
  const detail = buildEntryDetail({ flags: ['offSite'], version: 3 }, { canChange: true });
  const fakeApi = await openEntry(detail, manager);
  fakeApi.on('post', '/time-entries/{id}/accept', () => detail.entry);

  fireEvent.press(screen.getByRole('button', { name: 'Accept' }));

  await screen.findByText('Accepted as recorded');
  expect(fakeApi.listRequests('post', '/time-entries/{id}/accept')[0]?.body).toEqual({ version: 3 });
});

test('does not offer to accept an open entry with a missed clock-out', async () => {
  const entry: Partial<Schemas['TimeEntry']> = {
    status: 'open',
    clockOutAt: undefined,
    flags: ['missedClockOut'],
  };

  await openEntry(buildEntryDetail(entry, { canChange: true }), manager);

  expect(screen.queryByRole('button', { name: /Accept/ })).not.toBeOnTheScreen();
});

test('says that accepting a missed clock-out counts no hours', async () => {
  const clockInAt = '2026-10-14T16:00:00Z';
  const entry: Partial<Schemas['TimeEntry']> = {
    clockInAt,
    clockOutAt: clockInAt,
    flags: ['missedClockOut'],
  };

  await openEntry(buildEntryDetail(entry, { canChange: true }), manager);

  expect(screen.getByRole('button', { name: 'Accept 0:00' })).toBeOnTheScreen();
});

test('requires a reason to void an entry', async () => {
  await openEntry(buildEntryDetail({}, { canChange: true }), manager);

  fireEvent.press(screen.getByRole('button', { name: 'Void this entry' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Void entry' }));

  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
});

test('saves a correction against the new version only after showing the conflict', async () => {
  const detail = buildEntryDetail({}, { canChange: true });
  const fakeApi = await openEntry(detail, manager);
  fakeApi.fail('patch', '/time-entries/{id}', 409, {
    code: 'stale_version',
    message: 'Someone else changed this.',
    details: { ...detail.entry, version: 2 },
  });
  fireEvent.press(screen.getByRole('button', { name: 'Correct' }));
  fireEvent.changeText(await screen.findByLabelText('Reason'), 'Came early');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByText('Someone else changed this.');
  fakeApi.on('patch', '/time-entries/{id}', () => detail.entry);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText('Time entry saved');
  expect(fakeApi.listRequests('patch', '/time-entries/{id}')).toMatchObject([
    { body: { version: 1 } },
    { body: { version: 2 } },
  ]);
});
