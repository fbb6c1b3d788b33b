import { act, screen } from '@testing-library/react-native';

import { buildOpenEntry } from '../../../../../dev/fake-api/clock';
import { startClockApi } from '../../../../../dev/testing/clockScreen';
import { renderApp } from '../../../../../dev/testing/renderApp';
import { Text } from '../../../../components/Text';

// Every part of Home renders a Text, so its calls record what rendered.
jest.mock('../../../../components/Text', () => ({
  Text: jest.fn(jest.requireActual('../../../../components/Text').Text),
}));

afterEach(() => jest.restoreAllMocks());

test('a tick of the running timer re-renders only the timer', async () => {
  const setIntervalSpy = jest.spyOn(globalThis, 'setInterval');
  const clockInAt = Date.now() - 60_000;
  await renderApp(await startClockApi({}, buildOpenEntry('client-1', new Date(clockInAt).toISOString())));
  await screen.findByRole('timer');
  const [tick] = setIntervalSpy.mock.calls.findLast(([, intervalMs]) => intervalMs === 1000);
  jest.spyOn(Date, 'now').mockReturnValue(clockInAt + 3_725_000);
  jest.mocked(Text).mockClear();

  act(() => tick());

  expect(jest.mocked(Text).mock.calls.map(([props]) => props.children)).toEqual(['1:02:05']);
});
