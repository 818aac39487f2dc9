import { DAY_MS } from '../time';
import type { Graph } from './graph';
import { readText } from './texts';
import { FLAG } from './ways';

/** What a way or a gate is like on one day. `doubtful` is closed at some hours or in some weather. */
export const DAY = { open: 0, doubtful: 1, closed: 2 } as const;
type DayState = (typeof DAY)[keyof typeof DAY];

/** A calendar begins on 1 January of this year, and repeats when it runs out. */
export const FIRST_YEAR = 2024;
const FOREVER_DAYS = 10_000_000;

export const dayNumberOf = (date: string): number =>
  Math.floor((Date.parse(date) - Date.UTC(FIRST_YEAR, 0)) / DAY_MS);

/** A calendar as the graph's text: pairs of a state and the days that it lasts. */
export function writeCalendar(days: ArrayLike<number>, repeats: boolean): string {
  const runs: number[] = [];
  for (let day = 0; day < days.length; day++) {
    if (days[day] !== days[day - 1]) runs.push(days[day], 0);
    runs[runs.length - 1]++;
  }
  if (!repeats) runs[runs.length - 1] = FOREVER_DAYS;
  return runs.join(' ');
}

function stateOn(calendar: string, day: number): DayState {
  const runs = calendar.split(' ').map(Number);
  const period = runs.reduce((sum, days, i) => sum + (i % 2) * days, 0);
  let i = 0;
  for (let left = ((day % period) + period) % period; left >= runs[i + 1]; i += 2)
    left -= runs[i + 1];
  return runs[i] as DayState;
}

/** Takes the flags and the calendar of an edge or a node. */
type DayReader = (flags: number, calendar: number) => DayState;

/** With no date, a closure is only a doubt, and a way that needs its season is closed. */
export function dayReader(graph: Graph, date: string | undefined): DayReader {
  const states = new Map<number, DayState>();
  return (flags, calendar) => {
    if (!(flags & FLAG.seasonal)) return DAY.open;
    if (!date || !calendar) return flags & FLAG.seasonOnly ? DAY.closed : DAY.doubtful;
    const state = states.get(calendar) ?? stateOn(readText(graph, calendar), dayNumberOf(date));
    states.set(calendar, state);
    return state;
  };
}
