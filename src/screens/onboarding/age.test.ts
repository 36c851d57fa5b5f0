import { isAdult, toCalendarDate } from './age';

describe('isAdult', () => {
  it.each([
    ['2009-01-15', '2027-01-14T23:59+01:00', false],
    ['2009-01-15', '2027-01-15T00:15+01:00', true],
    ['2008-02-29', '2026-02-28T12:00+01:00', false],
    ['2008-02-29', '2026-03-01T00:00+01:00', true],
  ])('for birth date %s at %s is %s', (birthDate, now, expected) => {
    expect(isAdult(birthDate, new Date(now))).toBe(expected);
  });
});

describe('toCalendarDate', () => {
  it('keeps the local date just after midnight', () => {
    expect(toCalendarDate(new Date('2009-01-15T00:15+01:00'))).toBe('2009-01-15');
  });
});
