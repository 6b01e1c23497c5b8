import { convertToInstant, convertToRomeClock } from './romeTime';
import { getFirstDate, listSlots } from './slots';

test.each([
  ['2027-03-27', '2027-03-27T09:30:00.000Z'],
  ['2027-03-28', '2027-03-28T08:30:00.000Z'],
  ['2027-10-30', '2027-10-30T08:30:00.000Z'],
  ['2027-10-31', '2027-10-31T09:30:00.000Z'],
])('10:30 on %s in Rome is %s', (date, expectedInstant) => {
  expect(convertToInstant({ date, time: '10:30' })).toBe(expectedInstant);
  expect(convertToRomeClock(expectedInstant)).toEqual({ date, time: '10:30' });
});

// The bundled zone rules end five years after the package's release.
test('the zone rules cover summer time two years ahead', () => {
  const year = new Date().getFullYear() + 2;

  expect(convertToRomeClock(`${year}-07-01T10:00:00Z`).time).toBe('12:00');
});

test('slots of today start at least 30 minutes from now', () => {
  const slots = listSlots('2027-01-11', Date.parse('2027-01-11T18:10:00Z'));

  expect(slots.map(({ time }) => time)).toEqual(['20:00', '20:30']);
});

test('the first date is tomorrow once today has no slot', () => {
  expect(getFirstDate(Date.parse('2027-01-11T19:10:00Z'))).toBe('2027-01-12');
});
