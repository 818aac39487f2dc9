import { SAME_CAUTION_M, WRONG_WAY_NOTE } from '../route/guide';
import type { Caution, Guide, SurfaceSpan } from '../schemas/guide';
import { isWrongWay } from './arcs';
import { DAY, dayReader } from './calendar';
import { cuesAlong } from './cues';
import type { Graph } from './graph';
import { toTenths, type Path } from './path';
import { readText } from './texts';
import { FLAG, WAY_SURFACES } from './ways';

const CAUTION_KINDS = ['closed', 'gate', 'ford', 'ferry', 'toll', 'permit', 'seasonal'] as const;
const ANY_CAUTION = CAUTION_KINDS.reduce((flags, kind) => flags | FLAG[kind], 0);

export const ridingTimeS = (metres: number, speedKmh: number): number => (metres * 3.6) / speedKmh;

function surfacesAlong(graph: Graph, path: Path): SurfaceSpan[] {
  const spans: SurfaceSpan[] = [];
  let span: SurfaceSpan | undefined;
  for (const { arc, fromM, toM } of path) {
    const surface = WAY_SURFACES[graph.edgeSurface[arc >> 1]];
    if (span?.surface !== surface) {
      const atM: number = span?.toM ?? 0;
      span = { fromM: atM, toM: atM, surface, durationS: 0 };
      spans.push(span);
    }
    span.toM += toM - fromM;
    span.durationS += ridingTimeS(toM - fromM, graph.edgeSpeedKmh[arc >> 1]);
  }
  return spans.map(({ fromM, toM, surface, durationS }) => ({
    fromM: toTenths(fromM),
    toM: toTenths(toM),
    surface,
    durationS: toTenths(durationS),
  }));
}

function cautionsAlong(graph: Graph, path: Path, date: string | undefined): Caution[] {
  const stateOf = dayReader(graph, date);
  const onTheDay = (flags: number, calendar: number): number =>
    calendar && stateOf(flags, calendar) === DAY.open ? flags & ~FLAG.seasonal : flags;
  const cautions: Caution[] = [];
  const latest: Partial<Record<Caution['kind'], Caution>> = {};

  const add = (kind: Caution['kind'], note: string, fromM: number, toM: number): void => {
    let caution = latest[kind];
    if (
      !caution ||
      (caution.note ?? '') !== note ||
      fromM > caution.atM + (caution.lengthM ?? 0) + SAME_CAUTION_M
    ) {
      caution = latest[kind] = { atM: toTenths(fromM), kind, ...(note ? { note } : {}) };
      cautions.push(caution);
    }
    if (toM > fromM) caution.lengthM = toTenths(Math.max(0, toM - caution.atM));
  };
  const addFlagged = (flags: number, noteId: number, fromM: number, toM: number): void => {
    if (!(flags & ANY_CAUTION)) return;
    for (const kind of CAUTION_KINDS) {
      if (flags & FLAG[kind])
        add(kind, kind === 'seasonal' ? readText(graph, noteId) : '', fromM, toM);
    }
  };

  let atM = 0;
  path.forEach(({ arc, fromM, toM }, i) => {
    const endM = atM + toM - fromM;
    const node = graph.arcHead[arc ^ 1];
    const turnedBack = i > 0 && path[i - 1].arc === (arc ^ 1);
    if (fromM === 0 && !turnedBack) {
      // Setting out from a closed barrier is not passing it.
      const flags = graph.nodeFlags[node] & (i === 0 ? ~FLAG.closed : ~0);
      addFlagged(onTheDay(flags, graph.nodeCalendar[node]), graph.nodeNote[node], atM, atM);
    }
    const edge = arc >> 1;
    const flags = onTheDay(graph.edgeFlags[edge], graph.edgeCalendar[edge]);
    addFlagged(flags, graph.edgeNote[edge], atM, endM);
    if (isWrongWay(graph, arc)) add('closed', WRONG_WAY_NOTE, atM, endM);
    atM = endM;
  });
  return cautions;
}

export const guideAlong = (graph: Graph, path: Path, date?: string): Guide => ({
  cues: cuesAlong(graph, path),
  surfaces: surfacesAlong(graph, path),
  cautions: cautionsAlong(graph, path, date),
});
