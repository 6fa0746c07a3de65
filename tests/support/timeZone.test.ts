import { setTimeZone } from './timeZone';

const localHour = () => new Date('2027-01-06T12:00:00Z').getHours();

test('the time zone switches within a test', () => {
  setTimeZone('Asia/Tokyo');
  expect(localHour()).toBe(21);
  setTimeZone('America/New_York');
  expect(localHour()).toBe(7);
});

test('the next test starts in UTC', () => {
  expect(localHour()).toBe(12);
});

test('a misspelt zone is refused', () => {
  expect(() => setTimeZone('Asia/Tokio')).toThrow('Invalid time zone');
});
