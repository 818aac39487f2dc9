import type { ReactElement } from 'react';
import { parse, v5 } from 'uuid';
import type { Route } from '@dustline/core/schemas/route';
import { Banner } from '../../../components/kit/Banner';
import { ListRow } from '../../../components/kit/ListRow';
import { ExportRouteRow } from '../../../components/recording/ExportRouteRow';
import { useAction } from '../../../hooks/useAction';
import { useFeature, useRider, useSession } from '../../../hooks/useSession';

/** The two ways to keep a route that belongs to a group or an event. */
export function KeepRouteRows({ route }: { route: Route }): ReactElement {
  const { saveCopy } = useSession().library;
  // The same each time, and on each phone.
  const copyId = v5(parse(route.id), useRider().id);
  const saved = useFeature('library', ({ routes }) => routes.some(({ id }) => id === copyId));
  const save = useAction(() => saveCopy(route, '', copyId));
  return (
    <>
      {saved ? (
        <ListRow icon="checkmark-circle" title="Saved to your routes" />
      ) : (
        <ListRow icon="bookmark" title="Save to my routes" onPress={save.run} />
      )}
      {save.error && <Banner tone="error" text={save.error} />}
      <ExportRouteRow route={route} />
    </>
  );
}
