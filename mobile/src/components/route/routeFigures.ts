import type { LineFigures } from '@dustline/core/route/grade';
import type { Units } from '@dustline/core/schemas/user';
import { distanceMeasure, heightMeasure } from '@dustline/core/text/units';
import type { Figure } from '../kit/Figures';

const UNKNOWN = { value: '–' };

export const ascentFigure = (
  { ascentM, hasElevation }: Pick<LineFigures, 'ascentM' | 'hasElevation'>,
  units: Units,
): Figure => ({ label: 'Ascent', ...(hasElevation ? heightMeasure(ascentM, units) : UNKNOWN) });

export const routeFigures = (
  { distanceM, ascentM, maxGradePct, hasElevation }: LineFigures,
  units: Units,
): Figure[] => [
  { label: 'Distance', ...distanceMeasure(distanceM, units) },
  ascentFigure({ ascentM, hasElevation }, units),
  {
    label: 'Max grade',
    ...(hasElevation ? { value: maxGradePct.toFixed(0), unit: '%' } : UNKNOWN),
  },
];
