/// <reference path="./papaparse.d.ts" />
import { unparse } from 'papaparse';
import type { RiderResult } from '../api/rally';
import type { EventDay, RideEvent, RiderStatus } from '../schemas/scope';
import { entryOf, optionOf } from './days';

export type Outcome = RiderStatus | 'absent';

/** In the order in which results list them. */
export const OUTCOME_LABELS: Record<Outcome, string> = {
  finished: 'Finished',
  retired: 'Retired',
  started: 'Started, no finish recorded',
  absent: 'No start recorded',
};

export interface DayResults {
  day: EventDay;
  number: number;
  riders: { userId: string; displayName: string; outcome: Outcome; optionName: string }[];
}

/** For each day that is over and was ridden: its riders by outcome, and then by name. */
export function resultsByDay(
  { days, dayIndex, state, endReason }: RideEvent,
  results: readonly RiderResult[],
): DayResults[] {
  const outcomes = Object.keys(OUTCOME_LABELS);
  return days
    .slice(0, state === 'ended' ? dayIndex + 1 : dayIndex)
    .map((day, index): DayResults => {
      const riders = results.map((rider) => {
        const outcome: Outcome = entryOf(day, rider)?.status ?? 'absent';
        return {
          ...rider,
          outcome,
          optionName: outcome === 'absent' ? '' : optionOf(day, rider).name,
        };
      });
      riders.sort(
        (a, b) =>
          outcomes.indexOf(a.outcome) - outcomes.indexOf(b.outcome) ||
          a.displayName.localeCompare(b.displayName),
      );
      return { day, number: index + 1, riders };
    })
    .filter(
      ({ riders }, index) =>
        index < dayIndex ||
        (index === 0 && endReason === 'finished') ||
        riders.some(({ outcome }) => outcome !== 'absent'),
    );
}

const FORMULA = /[=+\-@＝＋－＠].*/;
const NUMBER = /[\d.,($€£][\d\s.,:/%)e+-]*/;
const DATE = /(?=.*\d)[\d -]*(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*[\d -]*/;
/** What a spreadsheet would run, or turn into something else. */
const NOT_PLAIN_TEXT = new RegExp(
  `^(?:${FORMULA.source}|${NUMBER.source}|${DATE.source}|true|false)$`,
  'i',
);
// Without it, Excel reads the accents in names as another encoding.
const BYTE_ORDER_MARK = '\uFEFF';

export const resultsCsv = (days: readonly DayResults[]): string =>
  BYTE_ORDER_MARK +
  unparse(
    {
      fields: ['Day', 'Rider', 'Route', 'Result'],
      data: days.flatMap(({ number, riders }) =>
        riders.map(({ displayName, optionName, outcome }) => [
          number,
          displayName,
          optionName,
          OUTCOME_LABELS[outcome],
        ]),
      ),
    },
    // Quoted throughout, since in much of Europe a spreadsheet splits at semicolons too.
    { quotes: [false, true, true, true], escapeFormulae: NOT_PLAIN_TEXT },
  );
