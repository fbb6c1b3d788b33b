import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildEmployee, buildScheduleShift } from '../../../../dev/fake-api/schedule';
import { openBuilder, pressControl } from '../../../../dev/testing/scheduleBuilder';

const EMPTY_MONDAY = /^Ben Keller, Monday,? 18 January$/;
const SCHEDULED_MONDAY = /^Ben Keller, Monday,? 18 January, 18:00 – 02:00/;

async function addEveningOnMonday() {
  await pressControl('checkbox', 'Evening');
  await pressControl('button', EMPTY_MONDAY);
}

test('shows a tapped shift and its hours before the server responds', async () => {
  const { fakeApi } = await openBuilder();
  fakeApi.on('post', '/shifts/batch', () => new Promise(() => undefined));

  await addEveningOnMonday();

  expect(screen.getByRole('button', { name: SCHEDULED_MONDAY })).toBeOnTheScreen();
  expect(screen.getByLabelText('Ben Keller · 8 h')).toBeOnTheScreen();
});

test('adds a tapped shift in the usual position', async () => {
  const { fakeApi } = await openBuilder({
    employees: [buildEmployee({ positionIds: ['position-2', 'position-1'] })],
  });

  await addEveningOnMonday();

  await waitFor(() =>
    expect(fakeApi.listRequests('post', '/shifts/batch')[0]?.body).toMatchObject({
      items: [
        { userId: 'employee-1', date: '2027-01-18', templateId: 'template-3', positionId: 'position-2' },
      ],
    }),
  );
});

test('asks for the position of a tapped employee who holds none', async () => {
  const { fakeApi } = await openBuilder({
    employees: [
      buildEmployee({ positionIds: [] }),
      buildEmployee({ id: 'employee-2', displayName: 'Eva Moreau' }),
    ],
  });
  await addEveningOnMonday();

  await pressControl('button', 'Add 1 shift');

  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
  expect(fakeApi.listRequests('post', '/shifts/batch')).toEqual([]);
});

test('removes a refused shift and shows the reason', async () => {
  const { fakeApi } = await openBuilder();
  fakeApi.fail('post', '/shifts/batch', 422, {
    code: 'shift_employee_inactive',
    message: 'Ben is inactive.',
  });

  await addEveningOnMonday();

  expect(await screen.findByText('Ben is inactive.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: EMPTY_MONDAY })).toBeOnTheScreen();
});

test('undoes a shift that is still being saved', async () => {
  const { week } = await openBuilder();
  await addEveningOnMonday();

  fireEvent.press(screen.getByLabelText('Undo'));

  await screen.findByText('Change undone');
  expect(week.items).toEqual([]);
});

test('undoes an addition after its deletion was undone', async () => {
  const { week } = await openBuilder();
  await addEveningOnMonday();
  await pressControl('button', SCHEDULED_MONDAY);
  await pressControl('button', 'Delete draft');
  await screen.findByText('1 draft deleted');
  await pressControl('button', 'Undo');
  await waitFor(() => expect(week.items).toHaveLength(1));

  await pressControl('button', 'Undo');

  await waitFor(() => expect(week.items).toEqual([]));
});

test('names days off and work at another venue in their cells', async () => {
  const dayOffs = [
    { from: '2027-01-18', to: '2027-01-18', isApproved: true },
    { from: '2027-01-19', to: '2027-01-19', isApproved: false },
  ];
  const busyPeriods = [
    { date: '2027-01-20', startAt: '2027-01-20T06:00:00Z', endAt: '2027-01-20T14:00:00Z' },
  ];

  await openBuilder({ employees: [buildEmployee({ dayOffs, busyPeriods })] });

  expect(await screen.findByLabelText(/18 January, Has the day off/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/19 January, Has asked for the day off/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/20 January, Busy at another venue 07:00 – 15:00/)).toBeOnTheScreen();
});

test('says in the form why the employee is away on a selected day', async () => {
  const dayOffs = [{ from: '2027-01-18', to: '2027-01-18', isApproved: true }];
  await openBuilder({ employees: [buildEmployee({ dayOffs })] });

  await pressControl('button', /^Ben Keller, Monday/);

  expect(await screen.findByText(/18 Jan · Has the day off/)).toBeOnTheScreen();
});

test('lists the conflicts instead of publishing', async () => {
  await openBuilder({ items: [buildScheduleShift({ conflicts: [{ type: 'dayOff' }] })] });

  await pressControl('button', 'Publish 1');

  expect(await screen.findByText('Has the day off')).toBeOnTheScreen();
  expect(screen.queryByText('Publish now')).not.toBeOnTheScreen();
});

test('leaves the publisher out of those who will be notified', async () => {
  await openBuilder({
    items: [
      buildScheduleShift(),
      buildScheduleShift({ id: 'shift-2', userId: 'user-1', userName: 'Ana Ruiz' }),
    ],
  });

  await pressControl('button', 'Publish 2');

  expect(await screen.findByText('1 person will be notified.')).toBeOnTheScreen();
  expect(screen.getByText('Ben K. · 1')).toBeOnTheScreen();
});

test('names the venue and the week before publishing', async () => {
  await openBuilder({ items: [buildScheduleShift()] });

  await pressControl('button', 'Publish 1');

  expect(await screen.findByText(/^Harbor Bar · 18 – 24 January/)).toBeOnTheScreen();
});

test('says before publishing that open shifts are offered to staff', async () => {
  await openBuilder({ items: [buildScheduleShift({ userId: undefined, userName: undefined })] });

  await pressControl('button', 'Publish 1');

  expect(await screen.findByText('Open shifts are offered to everyone who can take them.')).toBeOnTheScreen();
});

test('reports how many people a publication notified', async () => {
  const { fakeApi } = await openBuilder({ items: [buildScheduleShift()] });
  fakeApi.on('post', '/shifts/publish', () => ({ publishedCount: 1, notifiedCount: 3 }));
  await pressControl('button', 'Publish 1');

  await pressControl('button', 'Publish now');

  expect(await screen.findByText('1 shift published · 3 people notified')).toBeOnTheScreen();
});

test('reports the shifts that a copy left open', async () => {
  const { fakeApi } = await openBuilder({ previousWeekShiftCount: 2 });
  fakeApi.on('post', '/shifts/copy', () => ({
    shiftIds: ['shift-1', 'shift-2'],
    unassignedCount: 2,
    formerEmployeeNames: ['Gia Lombardi'],
    cancelledCount: 0,
    alreadyPresentCount: 0,
    invalidLengthCount: 0,
  }));

  await pressControl('button', 'Copy previous week');

  expect(await screen.findByText('Now open, as Gia Lombardi left: 2')).toBeOnTheScreen();
});

test('shows the headcount per position in the day view', async () => {
  await openBuilder({ items: [buildScheduleShift()] });

  await pressControl('tab', /Monday/);

  expect(await screen.findByText('1 × Bartender')).toBeOnTheScreen();
});

test('counts the open shifts in the day view', async () => {
  await openBuilder({ items: [buildScheduleShift({ userId: undefined, userName: undefined })] });

  await pressControl('tab', /Monday/);

  expect(await screen.findByText('Open shifts · 1')).toBeOnTheScreen();
});

test('opens on the day view at a large font scale', async () => {
  await openBuilder({}, 2);

  expect(screen.getByText('Not scheduled')).toBeOnTheScreen();
});

test('adds a shift from the day view’s templates at a large font scale', async () => {
  await openBuilder({}, 2);
  await pressControl('checkbox', 'Evening');

  await pressControl('button', /Ben Keller/);

  expect(await screen.findByText('18:00 – 02:00 · Bartender')).toBeOnTheScreen();
});

test('adds several open shifts on several days from one sheet', async () => {
  const { week } = await openBuilder();
  await pressControl('button', /^Open shifts, Friday/);
  await pressControl('checkbox', /Saturday/);
  await pressControl('button', 'One more');
  await pressControl('button', 'One more');

  await pressControl('button', 'Add 6 shifts');

  await screen.findByText('6 drafts added');
  expect(week.items.filter((shift) => !shift.userId)).toHaveLength(6);
});

test('proposes the week’s most common position for an open shift', async () => {
  await openBuilder({ items: [buildScheduleShift({ positionId: 'position-2' })] });

  await pressControl('button', /^Open shifts, Friday/);

  expect(await screen.findByRole('button', { name: 'Position: Waiter' })).toBeOnTheScreen();
});

test('proposes the position of the last open shift for the next one', async () => {
  await openBuilder({ items: [buildScheduleShift()] });
  await pressControl('button', /^Open shifts, Friday/);
  await pressControl('button', 'Position: Bartender');
  fireEvent.press(await screen.findByText('Waiter'));
  await pressControl('button', 'Add 1 shift');
  await screen.findByText('1 draft added');

  await pressControl('button', /^Open shifts, Saturday/);

  expect(await screen.findByRole('button', { name: 'Position: Waiter' })).toBeOnTheScreen();
});

test('keeps the input after a stale write, and saves it on top of the newer version', async () => {
  const { fakeApi } = await openBuilder({ items: [buildScheduleShift()] });
  const details = buildScheduleShift({ version: 2 });
  fakeApi.fail('patch', '/shifts/{id}', 409, {
    code: 'stale_version',
    message: 'Someone else changed this.',
    details,
  });
  await pressControl('button', SCHEDULED_MONDAY);
  await pressControl('button', 'Edit or move');
  fireEvent.changeText(await screen.findByLabelText('Note (optional)'), 'Terrace');
  await pressControl('button', 'Save');
  await screen.findByText('Someone else changed this.');

  await pressControl('button', 'Save');

  await waitFor(() =>
    expect(fakeApi.listRequests('patch', '/shifts/{id}')[1]?.body).toEqual({ version: 2, note: 'Terrace' }),
  );
});

test('asks before discarding a typed note', async () => {
  await openBuilder();
  await pressControl('button', EMPTY_MONDAY);
  fireEvent.changeText(await screen.findByLabelText('Note (optional)'), 'Terrace');

  await pressControl('button', 'Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
