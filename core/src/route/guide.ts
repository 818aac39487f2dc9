import type { Caution, Cue, Guide } from '../schemas/guide';

// For stretches that follow no known way.
export const UNKNOWN_GROUND_KMH = 25;

/** Like cautions this close together are one, as is a ford mapped as both a way and a node. */
export const SAME_CAUTION_M = 15;

export const WRONG_WAY_NOTE = 'One-way in the other direction';

export const EMPTY_GUIDE: Guide = { cues: [], surfaces: [], cautions: [] };

export const shiftGuide = ({ cues, surfaces, cautions, ...rest }: Guide, byM: number): Guide => ({
  ...rest,
  cues: cues.map((cue) => ({ ...cue, atM: cue.atM + byM })),
  surfaces: surfaces.map((span) => ({ ...span, fromM: span.fromM + byM, toM: span.toM + byM })),
  cautions: cautions.map((caution) => ({ ...caution, atM: caution.atM + byM })),
});

/** The guide of one part of a line, measured from that part's start. */
export function sliceGuide(guide: Guide, fromM: number, toM: number): Guide {
  const inside = ({ atM }: { atM: number }): boolean => atM >= fromM && atM < toM;
  const surfaces = guide.surfaces.flatMap((span) => {
    const part = { fromM: Math.max(span.fromM, fromM), toM: Math.min(span.toM, toM) };
    if (part.toM <= part.fromM) return [];
    const share = (part.toM - part.fromM) / (span.toM - span.fromM);
    return { ...span, ...part, durationS: span.durationS * share };
  });
  const cautions = guide.cautions.flatMap((caution) => {
    if (!caution.lengthM) return inside(caution) ? caution : [];
    const atM = Math.max(caution.atM, fromM);
    const lengthM = Math.min(caution.atM + caution.lengthM, toM) - atM;
    return lengthM >= Math.min(1, caution.lengthM / 2) ? { ...caution, atM, lengthM } : [];
  });
  return shiftGuide({ ...guide, cues: guide.cues.filter(inside), surfaces, cautions }, -fromM);
}

const OPPOSITE_TURNS: Partial<Record<Cue['turn'], Cue['turn']>> = {
  left: 'right',
  right: 'left',
  'sharp-left': 'sharp-right',
  'sharp-right': 'sharp-left',
  'u-turn': 'u-turn',
};

/** What still holds when a line is ridden the other way. Forks, exits and names need the map. */
export const reverseGuide = ({ cues, surfaces, cautions }: Guide, lengthM: number): Guide => {
  const mirror = (atM: number): number => Math.max(0, lengthM - atM);
  return {
    cues: cues
      .flatMap((cue) => {
        const turn = OPPOSITE_TURNS[cue.turn];
        return turn ? { atM: mirror(cue.atM), turn } : [];
      })
      .reverse(),
    surfaces: surfaces
      .map((span) => ({ ...span, fromM: mirror(span.toM), toM: mirror(span.fromM) }))
      .reverse(),
    cautions: cautions
      .filter(({ note }) => note !== WRONG_WAY_NOTE)
      .map((caution) => ({ ...caution, atM: mirror(caution.atM + (caution.lengthM ?? 0)) }))
      .sort((a, b) => a.atM - b.atM),
    partial: true,
  };
};

/** A toll road or a ban with a waypoint on it is still one caution. */
function joinCautions(cautions: readonly Caution[]): Caution[] {
  const joined: Caution[] = [];
  const latest: Partial<Record<Caution['kind'], Caution>> = {};
  for (const caution of cautions) {
    const { kind, note, atM, lengthM = 0 } = caution;
    const last = latest[kind];
    if (last?.lengthM && last.note === note && atM <= last.atM + last.lengthM + SAME_CAUTION_M)
      last.lengthM = Math.max(last.lengthM, atM + lengthM - last.atM);
    else joined.push((latest[kind] = { ...caution }));
  }
  return joined;
}

export const joinGuides = (guides: readonly Guide[]): Guide => ({
  cues: guides.flatMap(({ cues }) => cues),
  surfaces: guides.flatMap(({ surfaces }) => surfaces),
  cautions: joinCautions(guides.flatMap(({ cautions }) => cautions)),
  ...(guides.some(({ partial }) => partial) && { partial: true }),
});

const REPORTED_SURFACES = [
  'paved',
  'gravel',
  'rough',
  'trail',
  'unrated',
  'ferry',
  'unknown',
  'off-map',
] as const;
export type ReportedSurface = (typeof REPORTED_SURFACES)[number];

export const DIRT_SURFACES: ReportedSurface[] = ['gravel', 'rough', 'trail'];

export interface SurfaceReport {
  shares: { surface: ReportedSurface; lengthM: number }[];
  durationS: number;
}

/**
 * How much of a route is on each surface. A mapped way with no surface given is unrated. Only what
 * the guide does not cover is unknown, since there may be no way there at all.
 */
export function surfaceReport(
  { surfaces, cautions }: Guide = EMPTY_GUIDE,
  distanceM: number,
): SurfaceReport {
  const lengths = new Map(REPORTED_SURFACES.map((surface) => [surface, 0]));
  const add = (surface: ReportedSurface, lengthM: number): void =>
    void lengths.set(surface, (lengths.get(surface) ?? 0) + lengthM);
  let uncoveredM = distanceM;
  let durationS = 0;
  for (const span of surfaces) {
    add(span.surface === 'unknown' ? 'unrated' : span.surface, span.toM - span.fromM);
    uncoveredM = Math.max(0, uncoveredM - (span.toM - span.fromM));
    durationS += span.durationS;
  }
  add('unknown', uncoveredM);
  // A guide gives a crossing no surface, only a caution.
  for (const { lengthM = 0 } of cautions.filter(({ kind }) => kind === 'ferry')) {
    add('unrated', -lengthM);
    add('ferry', lengthM);
  }
  return {
    // A few metres are left over wherever legs meet.
    shares: [...lengths]
      .map(([surface, lengthM]) => ({ surface, lengthM }))
      .filter(({ lengthM }) => lengthM >= 20),
    durationS: durationS + uncoveredM / (UNKNOWN_GROUND_KMH / 3.6),
  };
}
