import { surfaceSchema, type Guide, type Surface } from '../schemas/guide';

// For stretches that follow no known way.
export const UNKNOWN_GROUND_KMH = 25;

export const EMPTY_GUIDE: Guide = { cues: [], surfaces: [], cautions: [] };

export const shiftGuide = ({ cues, surfaces, cautions }: Guide, byM: number): Guide => ({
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
  return shiftGuide(
    { cues: guide.cues.filter(inside), surfaces, cautions: guide.cautions.filter(inside) },
    -fromM,
  );
}

export const joinGuides = (guides: readonly Guide[]): Guide => ({
  cues: guides.flatMap(({ cues }) => cues),
  surfaces: guides.flatMap(({ surfaces }) => surfaces),
  cautions: guides.flatMap(({ cautions }) => cautions),
});

export interface SurfaceReport {
  shares: { surface: Surface; lengthM: number }[];
  durationS: number;
}

/** How much of a route is on each surface. What the guide does not cover is unknown. */
export function surfaceReport({ surfaces }: Guide = EMPTY_GUIDE, distanceM: number): SurfaceReport {
  const lengths = new Map(surfaceSchema.options.map((surface) => [surface, 0]));
  const add = (surface: Surface, lengthM: number): void =>
    void lengths.set(surface, (lengths.get(surface) ?? 0) + lengthM);
  let uncoveredM = distanceM;
  let durationS = 0;
  for (const span of surfaces) {
    add(span.surface, span.toM - span.fromM);
    uncoveredM = Math.max(0, uncoveredM - (span.toM - span.fromM));
    durationS += span.durationS;
  }
  add('unknown', uncoveredM);
  return {
    // A few metres are left over wherever legs meet.
    shares: [...lengths]
      .map(([surface, lengthM]) => ({ surface, lengthM }))
      .filter(({ lengthM }) => lengthM >= 20),
    durationS: durationS + uncoveredM / (UNKNOWN_GROUND_KMH / 3.6),
  };
}
