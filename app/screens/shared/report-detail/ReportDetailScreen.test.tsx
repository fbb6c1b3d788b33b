import { fireEvent, screen } from '@testing-library/react-native';

import { addReportRoutes, buildReport } from '../../../../dev/fake-api/reports';
import { startFakeApi } from '../../../../dev/testing/fakeApi';
import { navigateTo, renderApp, setConnected } from '../../../../dev/testing/renderApp';

async function renderWithReport(role: 'staff' | 'manager', report = buildReport()) {
  const fakeApi = await startFakeApi({ role });
  addReportRoutes(fakeApi, [report]);
  await renderApp(fakeApi);
  return fakeApi;
}

test('a manager starts work on a report with a note', async () => {
  const fakeApi = await renderWithReport('manager');
  await navigateTo('ReportDetail', { reportId: 'report-1' });
  fireEvent.press(await screen.findByRole('button', { name: 'Start work' }));
  fireEvent.changeText(await screen.findByLabelText('Note (optional)'), 'Technician booked.');

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('In progress')).toBeOnTheScreen();
  expect(fakeApi.listRequests('patch', '/reports/{id}')[0]?.body).toEqual({
    status: 'inProgress',
    resolutionNote: 'Technician booked.',
  });
});

test('staff read the note and have no status buttons', async () => {
  await renderWithReport(
    'staff',
    buildReport({
      status: 'inProgress',
      resolutionNote: 'Ordered.',
      updatedByName: 'Marta Nowak',
      updatedAt: '2026-10-14T19:00:00Z',
    }),
  );

  await navigateTo('ReportDetail', { reportId: 'report-1' });

  expect(await screen.findByText('“Ordered.”')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Resolve' })).not.toBeOnTheScreen();
});

test('a report from the inbox opens offline', async () => {
  const fakeApi = await renderWithReport('manager');
  await navigateTo('Tabs', { screen: 'Inbox' });
  const card = await screen.findByRole('button', { name: /Ice machine is leaking/ });
  await setConnected(fakeApi, false);

  fireEvent.press(card);

  expect(await screen.findByRole('heading', { name: 'Ice machine is leaking' })).toBeOnTheScreen();
});

test('the viewer moves to the next photo', async () => {
  await renderWithReport(
    'staff',
    buildReport({ photoPaths: ['/reports/report-1/photos/0', '/reports/report-1/photos/1'] }),
  );
  await navigateTo('ReportDetail', { reportId: 'report-1' });
  fireEvent.press(await screen.findByRole('button', { name: 'Photo 1 of 2' }));

  fireEvent.press(screen.getByRole('button', { name: 'Next' }));

  expect(screen.getByText('Photo 2 of 2')).toBeOnTheScreen();
});
