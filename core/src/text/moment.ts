import { MINUTE_MS } from '../time';

/** Such as "18:00 (UTC+1) on Fri 8 Jan", which a reader in any time zone can make sense of. */
export function formatMoment(moment: number, utcOffsetMin: number): string {
  const local = new Date(moment + utcOffsetMin * MINUTE_MS).toUTCString();
  const [weekday, day, month, , time] = local.split(/,? /);
  const [hours, minutes] = [Math.floor(Math.abs(utcOffsetMin) / 60), Math.abs(utcOffsetMin) % 60];
  const offset = `${utcOffsetMin < 0 ? '-' : '+'}${hours}${minutes ? `:${minutes}` : ''}`;
  return `${time.slice(0, 5)} (UTC${utcOffsetMin ? offset : ''}) on ${weekday} ${Number(day)} ${month}`;
}
