import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { momentOf } from '@/rules/days';
import { setTimeZone } from '@/tests/support/timeZone';

import { useToday } from './today';

const HOUR = 3_600_000;
const returnToApp = () =>
  act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, on]) => on('active')));

test('turns over at each midnight, also the one that Santiago skips', () => {
  setTimeZone('America/Santiago');
  jest.useFakeTimers({ now: momentOf('2027-09-04', '23:55') });
  const { result } = renderHook(useToday);
  expect(result.current).toBe('2027-09-04');
  act(() => jest.advanceTimersByTime(5 * 60_000));
  expect(result.current).toBe('2027-09-05');
  act(() => jest.advanceTimersByTime(23 * HOUR));
  expect(result.current).toBe('2027-09-06');
});

test('is right on return after four days, and after a flight eight hours west', () => {
  jest.useFakeTimers({ now: momentOf('2027-01-04') });
  const { result } = renderHook(useToday);
  jest.setSystemTime(momentOf('2027-01-08', '02:00'));
  returnToApp();
  expect(result.current).toBe('2027-01-08');
  setTimeZone('America/Los_Angeles');
  returnToApp();
  expect(result.current).toBe('2027-01-07');
});
