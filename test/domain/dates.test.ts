import { daysBetween, isCalendarDate, localDate, localMoment, timeText } from '@/domain/dates';

test.each(['2024-02-31', '2023-02-29', '2024-13-01', '0024-01-01', '1/2/2024', '2024-01-01T00:00'])(
  '%j is not a calendar date',
  (input) => {
    expect(isCalendarDate(input)).toBe(false);
  },
);

test.each([
  ['14:05', true, '14:05'],
  ['14:05', false, '2:05 PM'],
  ['00:30', false, '12:30 AM'],
])('time %s with uses24HourClock %p is formatted as %j', (time, uses24HourClock, expectedText) => {
  expect(timeText(time, uses24HourClock)).toBe(expectedText);
});

describe('on 2027-04-30 in Africa/Cairo, when daylight saving skips midnight', () => {
  beforeEach(() => setTimeZone('Africa/Cairo'));

  test('daysBetween counts the day in full', () => {
    expect(daysBetween('2027-04-30', '2027-05-10')).toBe(10);
  });

  test('time 00:00 resolves to the same date', () => {
    expect(localDate(localMoment('2027-04-30', '00:00'))).toBe('2027-04-30');
  });
});
