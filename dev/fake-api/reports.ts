import type { Schemas } from '../../app/api/types';
import { harborBar } from './account';
import { FakeError, type FakeApi } from './FakeApi';

type IssueReport = Schemas['IssueReport'];

export function buildReport(overrides: Partial<IssueReport> = {}): IssueReport {
  return {
    id: 'report-1',
    venueId: harborBar.id,
    venueName: harborBar.name,
    userId: 'user-1',
    userName: 'Ana Ruiz',
    type: 'damage',
    title: 'Ice machine is leaking',
    description: '',
    photoPaths: [],
    status: 'open',
    resolutionNote: '',
    createdAt: '2026-10-14T18:00:00Z',
    ...overrides,
  };
}

/** Returns the values of a field in a multipart body that was read as text. */
export function readFormValues(body: unknown, fieldName: string) {
  const pattern = new RegExp(`; name="${fieldName}".*?\r\n\r\n(.*?)\r\n--`, 'gs');
  return [...String(body).matchAll(pattern)].map((match) => match[1]);
}

export function addReportRoutes(fakeApi: FakeApi, initialReports: IssueReport[] = []) {
  const reports = [...initialReports];
  const buildList = (items: IssueReport[]) => ({
    items,
    unresolvedCount: reports.filter(({ status }) => status !== 'resolved').length,
  });

  function getReport(id: string | undefined) {
    const report = reports.find((item) => item.id === id);
    if (!report) throw new FakeError(404, { code: 'not_found', message: 'This item doesn’t exist.' });
    return report;
  }

  fakeApi.on('get', '/me/reports', () => buildList(reports));
  fakeApi.on('get', '/reports', ({ query }) =>
    buildList(reports.filter(({ status }) => String(status === 'resolved') === query.isResolved)),
  );
  fakeApi.on('get', '/reports/{id}', ({ params }) => getReport(params.id));
  fakeApi.on('patch', '/reports/{id}', ({ params, body }) =>
    Object.assign(getReport(params.id), body, {
      updatedByName: 'Marta Nowak',
      updatedAt: '2026-10-14T19:00:00Z',
    }),
  );
  fakeApi.on('post', '/reports', ({ body }) => {
    const [clientId] = readFormValues(body, 'clientId');
    const report = buildReport({
      id: `report-${reports.length + 1}`,
      clientId,
      title: readFormValues(body, 'title')[0],
    });
    reports.unshift(report);
    return report;
  });
}
