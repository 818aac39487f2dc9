import type { LatLon } from '@dustline/core/geo/point';
import { DAY, dayNumberOf, writeCalendar } from '@dustline/core/routing/calendar';
import { FLAG } from '@dustline/core/routing/ways';
import type { Tags } from '../sources';
import { ACCESS_KEYS, accessOf, CLOSED, hasConditions, listOf, type Passage } from './access';
import {
  daysOfCondition,
  HOLDS,
  inPlainWords,
  inStrictGrammar,
  localityOf,
  namesYear,
  type Locality,
} from './conditions';

const BARS_THROUGH_TRAFFIC = FLAG.closed | FLAG.destination;

/** One `value @ condition` of a conditional tag, by what it does to a motorcycle. */
interface Rule {
  effect: 'closes' | 'warns' | 'opens';
  value: string;
  /** All of these must hold. */
  conditions: string[];
}

/** A passage with the days on which it can be ridden, as `writeCalendar` gives them. */
export type Dated<P extends Passage> = P & { calendar?: string };

type Closure = Required<Pick<Dated<Passage>, 'calendar' | 'note'>>;

function stateAfter(state: number, effect: Rule['effect'], holds: number): number {
  if (holds === HOLDS.never) return state;
  if (effect === 'opens') {
    if (holds === HOLDS.atTimes) return state;
    return holds === HOLDS.allDay ? DAY.open : Math.min(state, DAY.doubtful);
  }
  return effect === 'closes' && holds === HOLDS.allDay ? DAY.closed : Math.max(state, DAY.doubtful);
}

/** Joins two lists of days, of which the shorter repeats. */
const joinDays = (
  a: Uint8Array,
  b: Uint8Array,
  join: (a: number, b: number) => number,
): Uint8Array =>
  new Uint8Array(Math.max(a.length, b.length)).map((_, day) =>
    join(a[day % a.length], b[day % b.length]),
  );

function noteOf(rules: Rule[], usual: number): string {
  const headingOf = ({ effect, value }: Rule): string => {
    if (effect === 'opens') return usual === DAY.closed ? 'Open only' : 'Open';
    if (accessOf(value) === FLAG.permit) return 'Permit needed';
    return accessOf(value) === FLAG.destination ? 'No through traffic' : 'Closed';
  };
  return rules
    .map((rule, i) => {
      const when = rule.conditions.map(inPlainWords).join(' ');
      if (i > 0 && headingOf(rules[i - 1]) === headingOf(rule)) return `, and ${when}`;
      return `${i > 0 ? '. ' : ''}${headingOf(rule)} ${when}`;
    })
    .join('');
}

/** Later rules win. There is no closure if none will ever again change what is usual. */
function closureOf(rules: Rule[], usual: number, locality: Locality): Closure | undefined {
  // A day's grace, for the time zones in which it is still yesterday.
  const today = dayNumberOf(new Date().toISOString()) - 1;
  const isOneOff = ({ conditions }: Rule): boolean => conditions.some(namesYear);
  let states: Uint8Array = Uint8Array.of(usual);
  const inForce = rules.filter((rule) => {
    const days = rule.conditions
      .map((condition) => daysOfCondition(condition, locality))
      .reduce((all, next) => joinDays(all, next, Math.min));
    if (!days.subarray(isOneOff(rule) && days.length > today ? today : 0).some(Boolean))
      return false;
    states = joinDays(states, days, (state, holds) => stateAfter(state, rule.effect, holds));
    return true;
  });
  const matters =
    usual === DAY.closed
      ? states.some((state) => state !== usual)
      : inForce.some(({ effect }) => effect !== 'opens');
  if (!matters) return undefined;
  return {
    calendar: writeCalendar(states, !inForce.every(isOneOff)),
    note: noteOf(inForce, usual),
  };
}

const closures = new Map<string, Closure | undefined>();

/** What `passageOf` makes of a way or a node, once its conditional tags have had their say. */
export function datedPassage<P extends Passage>(
  tags: Tags,
  place: LatLon,
  passageOf: (tags: Tags) => P | undefined,
): Dated<P> | undefined {
  const seasons = tags.seasonal ? listOf(tags.seasonal) : [];
  const isSummerWay = seasons.includes('summer') && !seasons.includes('winter');
  if (!hasConditions(tags) && !isSummerWay) return passageOf(tags);

  const plain = Object.fromEntries(
    Object.entries(tags).filter(([key]) => !key.endsWith(':conditional')),
  );
  const conditional: Tags = hasConditions(tags)
    ? tags
    : { 'motorcycle:conditional': 'no @ winter' };
  const usual = passageOf(plain);
  if (!usual) return undefined;
  const isClosed = !!(usual.flags & FLAG.closed);
  let inSeason = usual;
  const rules = ACCESS_KEYS.toReversed().flatMap((key) =>
    (conditional[`${key}:conditional`]?.split(/;(?=[^;@()]*@)/) ?? []).flatMap((text): Rule[] => {
      const [value, condition] = text.split('@').map((part) => part.replace(/[()]/g, '').trim());
      if (!condition) return [{ effect: 'warns', value: 'no', conditions: ['at times'] }];
      const conditions = inStrictGrammar(condition).split(/\s+AND\s+/i);
      const then = passageOf({ ...plain, [key]: value }) ?? { ...usual, ...CLOSED };
      // A more specific key outranks the rule, which is then worth no more than a caution.
      if (accessOf(value)) {
        const closes = accessOf(value) & then.flags & BARS_THROUGH_TRAFFIC;
        return [{ effect: closes ? 'closes' : 'warns', value, conditions }];
      }
      if (then.flags & FLAG.closed) return [];
      if (isClosed) inSeason = then;
      return [{ effect: 'opens', value, conditions }];
    }),
  );

  const state = isClosed ? DAY.closed : usual.flags & FLAG.seasonal ? DAY.doubtful : DAY.open;
  const locality = localityOf(rules.flatMap(({ conditions }) => conditions).join(), place);
  const key = JSON.stringify([rules, state, locality]);
  if (!closures.has(key)) closures.set(key, closureOf(rules, state, locality));
  const closure = closures.get(key);
  if (!closure) return usual;
  return {
    ...inSeason,
    calendar: closure.calendar,
    note: hasConditions(tags) ? closure.note : usual.note,
    flags: inSeason.flags | FLAG.seasonal | (isClosed ? FLAG.seasonOnly : 0),
  };
}
