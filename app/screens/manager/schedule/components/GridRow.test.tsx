import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildEmployee, buildScheduleShift } from '../../../../../dev/fake-api/schedule';
import { openBuilder } from '../../../../../dev/testing/scheduleBuilder';
import { listDates } from '../../../../utils/date';
import { GridCell } from './GridCell';

// A row renders its cells whenever it renders, so their calls record which rows rendered.
jest.mock('./GridCell', () => ({ GridCell: jest.fn(() => null) }));

function listRenderedEmployeeIds() {
  return [...new Set(jest.mocked(GridCell).mock.calls.map(([{ employee }]) => employee?.id))];
}

test('with 100 employees and 500 shifts, adding a shift re-renders only its row and the totals', async () => {
  const employees = Array.from({ length: 100 }, (_, index) =>
    buildEmployee({ id: `employee-${index}`, displayName: `Employee ${index}` }),
  );
  const items = employees.flatMap(({ id }) =>
    listDates('2027-01-19', '2027-01-23').map((date) =>
      buildScheduleShift({ id: `${id} ${date}`, userId: id, date }),
    ),
  );
  const { week } = await openBuilder({ employees, items });
  fireEvent.press(screen.getByText('Evening'));
  await waitFor(() => expect(listRenderedEmployeeIds()).toContain('employee-5'));
  week.totals = { plannedMinutes: 480, overtimeMinutes: 0, costCents: 8000 };
  jest.mocked(GridCell).mockClear();

  fireEvent.press(screen.getByLabelText(/^Employee 2, Monday/));

  await screen.findByText('8 h · €80.00');
  expect(listRenderedEmployeeIds()).toEqual(['employee-2']);
});
