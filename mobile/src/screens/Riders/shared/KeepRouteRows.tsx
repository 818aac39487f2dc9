import { useState, type ReactElement } from 'react';
import type { Route } from '@dustline/core/schemas/route';
import { Banner } from '../../../components/kit/Banner';
import { ListRow } from '../../../components/kit/ListRow';
import { ExportRouteRow } from '../../../components/recording/ExportRouteRow';
import { useAction } from '../../../hooks/useAction';
import { saveCopy } from '../../../services/planner/planner.service';

/** The two ways to keep a route that belongs to a group or an event. */
export function KeepRouteRows({ route }: { route: Route }): ReactElement {
  const [savedId, setSavedId] = useState<string>();
  const save = useAction(() => saveCopy(route).then(() => setSavedId(route.id)));
  return (
    <>
      {savedId === route.id ? (
        <ListRow bare icon="checkmark-circle" title="Saved to your routes" />
      ) : (
        <ListRow bare icon="bookmark" title="Save to my routes" onPress={save.run} />
      )}
      {save.error && <Banner tone="error" text={save.error} />}
      <ExportRouteRow route={route} />
    </>
  );
}
