import { format } from 'date-fns/format';

const MINIMUM_AGE = 18;

export function toCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** `birthDate` is `YYYY-MM-DD`. Comparing text makes a 29 February birthday count from 1 March. */
export function isAdult(birthDate: string, today: Date): boolean {
  const comingOfAgeYear = Number(birthDate.slice(0, 4)) + MINIMUM_AGE;
  return `${comingOfAgeYear}${birthDate.slice(4)}` <= toCalendarDate(today);
}
