import { z } from 'zod';
import { metresSchema, textSchema } from './common';

export const MAX_GUIDE_ITEMS = 20_000;

/** A place where the rider has to choose a way. */
const cueSchema = z.object({
  atM: metresSchema,
  turn: z.enum([
    'straight',
    'slight-left',
    'left',
    'sharp-left',
    'slight-right',
    'right',
    'sharp-right',
    'keep-left',
    'keep-right',
    'u-turn',
    'roundabout',
  ]),
  /** The roundabout exit, counted from 1. */
  exit: z.int().min(1).max(50).optional(),
  /** How far the line runs round a roundabout. */
  aroundM: metresSchema.optional(),
  /** Set when a leg ends on a roundabout: the exits that it has gone by. */
  exitsPassed: z.int().min(0).max(50).optional(),
  /** The name or number of the way taken. */
  road: textSchema(1, 120).optional(),
});

export const surfaceSchema = z.enum(['paved', 'gravel', 'rough', 'trail', 'unknown', 'off-map']);

const surfaceSpanSchema = z.object({
  fromM: metresSchema,
  toM: metresSchema,
  surface: surfaceSchema,
  /** Estimated riding time of this span. */
  durationS: z.number().nonnegative().max(1e13),
});

const cautionSchema = z.object({
  atM: metresSchema,
  kind: z.enum(['gate', 'ford', 'ferry', 'toll', 'permit', 'seasonal', 'closed']),
  /** Absent for a single spot, such as a gate. */
  lengthM: metresSchema.optional(),
  note: textSchema(1, 200).optional(),
});

/** What the map knows about a line. Each list runs in order; spans may leave parts uncovered. */
export const guideSchema = z.object({
  cues: z.array(cueSchema).max(MAX_GUIDE_ITEMS),
  surfaces: z.array(surfaceSpanSchema).max(MAX_GUIDE_ITEMS),
  cautions: z.array(cautionSchema).max(MAX_GUIDE_ITEMS),
  /** Some of the line has yet to be matched to the map, as after an edit with no signal. */
  partial: z.boolean().optional(),
  /** The version of the region that the server matched the line to. */
  mapVersion: z.string().max(100).optional(),
});

export type Cue = z.infer<typeof cueSchema>;
export type Surface = z.infer<typeof surfaceSchema>;
export type SurfaceSpan = z.infer<typeof surfaceSpanSchema>;
export type Caution = z.infer<typeof cautionSchema>;
export type Guide = z.infer<typeof guideSchema>;

/** Leaves out the kinds of cue, caution and surface that a later release has added. */
export function withKnownGuide<Line extends { guide?: Guide }>(line: Line): Line {
  const { guide } = line;
  if (!guide) return line;
  const cues = guide.cues.filter(({ turn }) => cueSchema.shape.turn.options.includes(turn));
  const cautions = guide.cautions.filter(({ kind }) =>
    cautionSchema.shape.kind.options.includes(kind),
  );
  const surfaces = guide.surfaces.filter(({ surface }) => surfaceSchema.options.includes(surface));
  return { ...line, guide: { ...guide, cues, cautions, surfaces } };
}
