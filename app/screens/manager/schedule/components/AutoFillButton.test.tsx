import { screen, waitFor } from '@testing-library/react-native';

import { buildEmployee, buildScheduleShift } from '../../../../../dev/fake-api/schedule';
import type { Schemas } from '../../../../api/types';
import { openBuilder, pressControl } from '../../../../../dev/testing/scheduleBuilder';

const unassignedDraft = buildScheduleShift({ userId: undefined, userName: undefined });

async function runAutoFillWithReasons(reasons: Schemas['UnfilledReason'][]) {
  const { fakeApi } = await openBuilder({ items: [unassignedDraft] });
  fakeApi.on('post', '/shifts/auto-fill', () => ({
    assigned: [],
    unfilled: [{ ...unassignedDraft, reasons }],
  }));
  await pressControl('button', 'Auto-fill');
}

test('explains auto-fill when there are no unassigned drafts', async () => {
  await openBuilder();

  await pressControl('button', 'Auto-fill');

  expect(await screen.findByRole('button', { name: 'Add open shifts' })).toBeOnTheScreen();
});

test('undoes an auto-fill in one request', async () => {
  const { fakeApi, week } = await openBuilder({ items: [unassignedDraft] });
  const assigned = [{ id: unassignedDraft.id, version: 2 }];
  fakeApi.on('post', '/shifts/auto-fill', () => {
    week.items = [buildScheduleShift({ version: 2 })];
    return { assigned, unfilled: [] };
  });
  fakeApi.on('post', '/shifts/auto-fill/undo', () => ({ unassignedCount: 1 }));
  await pressControl('button', 'Auto-fill');
  await screen.findByText('1 shift filled');

  await pressControl('button', 'Undo');

  await waitFor(() =>
    expect(fakeApi.listRequests('post', '/shifts/auto-fill/undo')).toMatchObject([{ body: { assigned } }]),
  );
});

test('lists the reasons of a shift that stays unassigned', async () => {
  await runAutoFillWithReasons([{ constraint: 'rest', employeeCount: 2 }]);

  expect(await screen.findByText('2 people need 11 h of rest')).toBeOnTheScreen();
});

test('says when no one holds the position', async () => {
  await runAutoFillWithReasons([]);

  expect(await screen.findByText('No one at this venue has this position')).toBeOnTheScreen();
});

test('names an employee’s unavailable day in its grid cell', async () => {
  await openBuilder({
    employees: [buildEmployee({ availability: { unavailablePeriods: [{ weekday: 7 }] } })],
  });

  expect(
    await screen.findByRole('button', { name: /^Ben Keller, Sunday.*Can’t work this day/ }),
  ).toBeOnTheScreen();
});
