import { useMemo, type ReactElement } from 'react';
import type { Loop } from '@dustline/core/api/routing';
import { loopNotes } from '@dustline/core/planner/loops';
import { measureLine } from '@dustline/core/route/grade';
import { surfaceReport } from '@dustline/core/route/guide';
import { formatDistance, formatDuration } from '@dustline/core/text/units';
import { AppText } from '../../components/kit/AppText';
import { Figures } from '../../components/kit/Figures';
import { Column } from '../../components/kit/Layout';
import { ascentFigure } from '../../components/route/routeFigures';
import { SurfaceBar } from '../../components/route/SurfaceCard';
import { useUnits } from '../../hooks/useSession';
import type { LoopOffer } from '../../services/planner/loops.service';
import { cautionCounts } from '../Planner/planSummary';

const FEWER_LOOPS: Record<number, string | undefined> = {
  1: 'Only this loop was found.',
  2: 'Only two loops were found.',
};

export function LoopFacts({ loop, offer }: { loop: Loop; offer: LoopOffer }): ReactElement {
  const units = useUnits();
  const { distanceM, durationS, dirtM, bendCount, geometry, guide } = loop;
  const heights = useMemo(() => measureLine(geometry), [geometry]);
  const figures = [
    { label: 'Dirt', value: ((100 * dirtM) / distanceM).toFixed(0), unit: '%' },
    { label: 'Bends', value: String(bendCount) },
    ascentFigure(heights, units),
  ];
  const summary = [
    formatDistance(distanceM, units),
    `about ${formatDuration(durationS)}`,
    ...cautionCounts(guide),
  ];
  const limits = [
    FEWER_LOOPS[offer.loops.length],
    offer.isFromPack && 'With no signal, loops keep to the roads in your packs.',
  ].filter(Boolean);
  return (
    <Column gap="xs">
      <Figures look="bar" figures={figures} />
      <SurfaceBar shares={surfaceReport(guide, distanceM).shares} />
      <AppText variant="caption" centred>
        {summary.join(' · ')}
      </AppText>
      {loopNotes(loop, offer.loops, offer.request, units).map((note) => (
        <AppText key={note} variant="caption" color="warning" centred>
          {note}
        </AppText>
      ))}
      {limits.length > 0 && (
        <AppText variant="caption" centred>
          {limits.join(' ')}
        </AppText>
      )}
    </Column>
  );
}
