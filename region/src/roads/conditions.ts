import OpeningHours from 'opening_hours';
import { countryOf } from '@dustline/core/geo/country';
import type { LatLon } from '@dustline/core/geo/point';
import { FIRST_YEAR } from '@dustline/core/routing/calendar';
import { DAY_MS } from '@dustline/core/time';

/** How much of a day a condition holds for. One that cannot be foreseen holds `atTimes`. */
export const HOLDS = { never: 0, atTimes: 1, byDay: 2, allDay: 3 } as const;

/** Dates fall on the same weekdays again after 28 years. */
const CYCLE_DAYS = 28 * 365.25;
const RIDING_HOURS = { from: 10, to: 16 };
const SIZE_LIMIT = /^\w*(?:weight|length|width|height|axleload)\w*\s*([<>])/;
const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const MONTH = MONTHS.join('|');
const TO_BARE_MONTH = new RegExp(`((?:${MONTH}) \\d+ ?- ?)(${MONTH})(?= *(,|$))`, 'g');
const FROM_BARE_MONTH = new RegExp(`(${MONTH})(?= ?- ?(${MONTH}) \\d\\d?(?![\\d:]))`, 'g');
const DAY_BEFORE_MONTH = new RegExp(`(^|[-,]\\s*)(\\d\\d?)\\.? (${MONTH})\\w*`, 'gi');

export const namesYear = (condition: string): boolean => /\b(19|20)\d\d\b/.test(condition);

/** Public holidays go by country, and seasons by hemisphere. */
export const localityOf = (condition: string, place: LatLon): Locality => ({
  country: /\bPH\b/.test(condition) ? countryOf(place) : undefined,
  isSouthern: place.lat < 0,
});

export interface Locality {
  country?: string;
  isSouthern: boolean;
}

const lastDayOf = (month: string): number =>
  new Date(FIRST_YEAR + 1, MONTHS.indexOf(month) + 1, 0).getDate();

/** Rewrites what mappers often write and the library refuses. */
export const inStrictGrammar = (condition: string): string =>
  condition
    .replace(/[–—]/g, '-')
    .replace(
      /(\d{4})-(\d\d)-(\d\d)/g,
      (_, year, month, day) => `${year} ${MONTHS[month - 1]} ${day}`,
    )
    .replace(DAY_BEFORE_MONTH, '$1$3 $2')
    .replace(TO_BARE_MONTH, (range, _, month) => `${range} ${lastDayOf(month)}`)
    .replace(FROM_BARE_MONTH, '$1 01');

const splitAtNewYear = (condition: string): string =>
  condition.replace(/week\s*(\d+)\s*-\s*(\d+)/g, (range, first, last) =>
    Number(first) > Number(last) ? `week 01-${last},${first}-53` : range,
  );

// The library works in the machine's time zone, so days are counted in it too.
const momentOf = (day: number, hour = 0, minute = 0): Date =>
  new Date(FIRST_YEAR, 0, 1 + day, hour, minute);
const dayOf = (moment: Date): number =>
  (Date.UTC(moment.getFullYear(), moment.getMonth(), moment.getDate()) - Date.UTC(FIRST_YEAR, 0)) /
  DAY_MS;

function daysOf(hours: OpeningHours, count: number): Uint8Array {
  const days = new Uint8Array(count);
  for (const [from, to, isUnsure] of hours.getOpenIntervals(momentOf(0), momentOf(count))) {
    for (let day = dayOf(from); momentOf(day) < to; day++) {
      const isAllDay = from <= momentOf(day) && to >= momentOf(day, 23, 59);
      const isByDay =
        isAllDay ||
        (from <= momentOf(day, RIDING_HOURS.from) && to >= momentOf(day, RIDING_HOURS.to));
      const holds = isUnsure || !isByDay ? HOLDS.atTimes : isAllDay ? HOLDS.allDay : HOLDS.byDay;
      days[day] = Math.max(days[day], holds);
    }
  }
  return days;
}

function daysOfTimes(condition: string, country: string | undefined): Uint8Array | undefined {
  // Before it throws, the library asks for a pull request, which is nothing to an operator.
  const { error } = console;
  console.error = () => {};
  try {
    const place = country
      ? { lat: 0, lon: 0, address: { country_code: country, state: '' } }
      : null;
    const hours = new OpeningHours(splitAtNewYear(condition), place);
    if (hours.isWeekStable()) return daysOf(hours, 7);
    // Daily hours are slow to work out for decades, and close no whole day in any year.
    const isHourly = !namesYear(condition) && Math.max(...daysOf(hours, 366)) === HOLDS.atTimes;
    return isHourly ? undefined : daysOf(hours, CYCLE_DAYS);
  } catch {
    return undefined;
  } finally {
    console.error = error;
  }
}

const orAtTimes = (days: Uint8Array = Uint8Array.of(HOLDS.never)): Uint8Array =>
  days.map((holds) => Math.max(holds, HOLDS.atTimes));

const without = (holidays: string, condition: string): string =>
  condition.replace(
    new RegExp(`[,;]\\s*(${holidays})( off)?(?=$|[,; ])|^(${holidays})\\s*(,|$)`, 'g'),
    '',
  );

/** How far a condition with no AND holds for a motorcycle on each day. The list repeats. */
export function daysOfCondition(condition: string, { country, isSouthern }: Locality): Uint8Array {
  const limit = SIZE_LIMIT.exec(condition);
  if (limit) return Uint8Array.of(limit[1] === '<' ? HOLDS.allDay : HOLDS.never);
  if (condition === 'winter' || condition === 'summer') {
    // Only the depth of a season is sure.
    const isNewYear = (condition === 'summer') === isSouthern;
    return orAtTimes(daysOfTimes(isNewYear ? 'Jan-Feb' : 'Jul-Aug', country));
  }
  if (!/\b[PS]H\b/.test(condition)) return daysOfTimes(condition, country) ?? orAtTimes();
  // A province or a school may have a holiday on any day, and some countries' are not known.
  const [national, plain] = [without('SH', condition), without('PH|SH', condition)];
  return orAtTimes(
    (country && !/\bSH\b/.test(national) ? daysOfTimes(national, country) : undefined) ??
      (/\b[PS]H\b/.test(plain) ? undefined : daysOfTimes(plain, country)),
  );
}

const WORDS: Record<string, string> = {
  Mo: 'Monday',
  Tu: 'Tuesday',
  We: 'Wednesday',
  Th: 'Thursday',
  Fr: 'Friday',
  Sa: 'Saturday',
  Su: 'Sunday',
  PH: 'public holidays',
  SH: 'school holidays',
  week: 'in week',
  snow: 'in snow',
  ice: 'when icy',
  wet: 'when wet',
  dry: 'when dry',
  flood: 'in floods',
  winter: 'in winter',
  summer: 'in summer',
};
const ANY_WORD = new RegExp(`\\b(${Object.keys(WORDS).join('|')})\\b`, 'g');

export const inPlainWords = (condition: string): string =>
  SIZE_LIMIT.test(condition)
    ? ''
    : condition
        .replace(/(\w+) off\b/g, 'except $1')
        .replace(ANY_WORD, (word) => WORDS[word])
        .replace(/\s*-\s*/g, ' to ')
        .replace(/\s*[,;]\s*/g, ', ')
        .replace(/ 0(\d)\b(?!:)/g, ' $1')
        .replace(/_/g, ' ')
        .replace(/"/g, '');
