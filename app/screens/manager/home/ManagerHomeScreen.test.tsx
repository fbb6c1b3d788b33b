import { fireEvent, screen } from '@testing-library/react-native';

import { addClockRoutes, buildOpenEntry } from '../../../../dev/fake-api/clock';
import { emptyFinanceTotals } from '../../../../dev/fake-api/finance';
import {
  buildCorrectionRequest,
  buildLiveBoard,
  lateShift,
  missedShift,
  noPendingActions,
  workingEntry,
} from '../../../../dev/fake-api/timeReview';
import type { Schemas } from '../../../api/types';
import { startFakeApi } from '../../../../dev/testing/fakeApi';
import { renderApp } from '../../../../dev/testing/renderApp';

const enteredDayTotals: Schemas['FinanceTotals'] = {
  enteredDayCount: 1,
  missingDayCount: 0,
  revenueCents: 120_000,
  expensesCents: 45_000,
  profitCents: 75_000,
  laborCostCents: 32_400,
};

const startManagerApi = () => startFakeApi({ id: 'manager-1', role: 'manager' });

test('counts who is in and names who is late', async () => {
  const fakeApi = await startManagerApi();
  fakeApi.on('get', '/live-board', () => buildLiveBoard({ working: [workingEntry], missing: [lateShift] }));

  await renderApp(fakeApi);

  expect(await screen.findByText('1 of 2 clocked in')).toBeOnTheScreen();
  expect(screen.getByText('Filip S. is 14 min late')).toBeOnTheScreen();
});

test('does not count an overdue entry as present', async () => {
  const fakeApi = await startManagerApi();
  fakeApi.on('get', '/live-board', () => buildLiveBoard({ working: [{ ...workingEntry, isOverdue: true }] }));

  await renderApp(fakeApi);

  expect(await screen.findByText('Nobody clocked in')).toBeOnTheScreen();
});

test('opens the live board from the row of missed shifts', async () => {
  const fakeApi = await startManagerApi();
  fakeApi.on('get', '/live-board', () => buildLiveBoard({ missed: [missedShift] }));
  await renderApp(fakeApi);

  fireEvent.press(await screen.findByRole('button', { name: /1 missed shift/ }));

  expect(await screen.findByText('Missed shifts · 1')).toBeOnTheScreen();
});

test('shows yesterday’s profit and labor share', async () => {
  const fakeApi = await startManagerApi();
  fakeApi.on('get', '/finance', () => ({ items: [], totals: enteredDayTotals }));

  await renderApp(fakeApi);

  expect(await screen.findByText('€750.00')).toBeOnTheScreen();
  expect(screen.getByText('27%')).toBeOnTheScreen();
});

test('asks for yesterday’s figures when they are missing', async () => {
  const fakeApi = await startManagerApi();
  fakeApi.on('get', '/finance', () => ({ items: [], totals: { ...emptyFinanceTotals, missingDayCount: 1 } }));

  await renderApp(fakeApi);

  expect(await screen.findByText('Enter yesterday’s figures')).toBeOnTheScreen();
});

test('invites a venue that has never entered figures', async () => {
  const fakeApi = await startManagerApi();
  fakeApi.on('get', '/finance', () => ({ items: [], totals: emptyFinanceTotals }));

  await renderApp(fakeApi);

  expect(await screen.findByRole('button', { name: /See what each day earns/ })).toBeOnTheScreen();
});

test('opens the pending correction requests from their row', async () => {
  const fakeApi = await startManagerApi();
  fakeApi.on('get', '/pending-actions', () => ({
    ...noPendingActions,
    corrections: { count: 1, userNames: ['Ana Ruiz'] },
  }));
  fakeApi.on('get', '/correction-requests', () => ({ items: [buildCorrectionRequest()] }));
  await renderApp(fakeApi);

  fireEvent.press(await screen.findByRole('button', { name: /1 correction request/ }));

  expect(await screen.findByText('“I helped with the delivery”')).toBeOnTheScreen();
});

test('lets a manager who lost their last venue clock out', async () => {
  const fakeApi = await startFakeApi({ id: 'manager-2', role: 'manager', venues: [] });
  addClockRoutes(fakeApi, buildOpenEntry('client-1', new Date().toISOString()));

  await renderApp(fakeApi);

  expect(await screen.findByRole('button', { name: 'Clock out' })).toBeOnTheScreen();
});

test('warns that shifts of this week are still drafts', async () => {
  const fakeApi = await startManagerApi();
  const week = { venueId: 'venue-1', venueName: 'Harbor Bar', week: '2026-10-12', draftCount: 11 };
  fakeApi.on('get', '/pending-actions', () => ({ ...noPendingActions, currentWeekDrafts: [week] }));

  await renderApp(fakeApi);

  expect(await screen.findByRole('button', { name: /This week has unpublished shifts/ })).toHaveTextContent(
    /11 draft shifts/,
  );
});
