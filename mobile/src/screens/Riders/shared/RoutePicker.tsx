import type { ReactElement } from 'react';
import type { Route } from '@dustline/core/schemas/route';
import { Banner } from '../../../components/kit/Banner';
import { ListRow } from '../../../components/kit/ListRow';
import { Sheet } from '../../../components/kit/Sheet';
import { EmptyState, Skeleton } from '../../../components/kit/States';
import { ImportButton } from '../../../components/recording/ImportButton';
import { routeLook } from '../../../components/route/LineThumbnail';
import { useAction } from '../../../hooks/useAction';
import { useFeature, useSession, useUnits } from '../../../hooks/useSession';
import { FoldedList } from './FoldedList';

interface RoutePickerProps {
  /** Runs with the sheet open, so that a failure shows there. */
  onPick: (route: Route) => unknown;
  onClose: () => void;
}

export function RoutePicker({ onPick, onClose }: RoutePickerProps): ReactElement {
  const { loadRoute } = useSession().routes;
  const { withLandmarks } = useSession().landmarks;
  const routes = useFeature('library', (state) => state.routes);
  const units = useUnits();
  const pick = useAction(async (id: string) => {
    const route = await loadRoute(id);
    if (!route) return;
    await onPick(withLandmarks(route));
    onClose();
  });
  return (
    <Sheet title="Your routes" count={routes.length} height="70%" onClose={onClose}>
      {pick.error && <Banner tone="error" text={pick.error} />}
      {routes.length === 0 && (
        <EmptyState
          icon="trail-sign"
          title="No routes yet"
          detail="Import one here, or plan one in the Routes tab."
        >
          <ImportButton wide />
        </EmptyState>
      )}
      {pick.busy ? (
        <Skeleton rows={1} />
      ) : (
        <FoldedList>
          {routes.map((route) => (
            <ListRow
              key={route.id}
              {...routeLook(route, units)}
              onPress={() => pick.run(route.id)}
            />
          ))}
        </FoldedList>
      )}
    </Sheet>
  );
}
