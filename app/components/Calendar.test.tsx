import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';

import { buildProfile } from '../../dev/fake-api/account';
import { ProfileContext } from '../context/ProfileContext';
import { Calendar } from './Calendar';

function renderCalendar(props: Partial<ComponentProps<typeof Calendar>> = {}) {
  render(
    <ProfileContext value={buildProfile()}>
      <Calendar from="2026-10-14" onSelect={jest.fn()} {...props} />
    </ProfileContext>,
  );
}

test('reports the pressed date', () => {
  const onSelect = jest.fn();
  renderCalendar({ onSelect });

  fireEvent.press(screen.getByRole('checkbox', { name: '1 October 2026' }));

  expect(onSelect).toHaveBeenCalledWith('2026-10-01');
});

test('checks every date of the range', () => {
  renderCalendar({ to: '2026-10-16' });

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(3);
});

test('disables the dates outside minDate and maxDate', () => {
  renderCalendar({ minDate: '2026-10-13', maxDate: '2026-10-16' });

  expect(screen.getAllByRole('checkbox', { disabled: false })).toHaveLength(4);
});

test('shows the next month after a press on Next', () => {
  renderCalendar();

  fireEvent.press(screen.getByRole('button', { name: 'Next' }));

  expect(screen.getByRole('checkbox', { name: '30 November 2026' })).toBeOnTheScreen();
});

test('shows no month after maxDate', () => {
  renderCalendar({ maxDate: '2026-10-31' });

  fireEvent.press(screen.getByRole('button', { name: 'Next' }));

  expect(screen.getByText('October 2026')).toBeOnTheScreen();
});
