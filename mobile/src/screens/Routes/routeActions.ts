import type { Route } from '@dustline/core/schemas/route';
import { deleteRoute, loadRoute, saveRoute } from '../../services/library/library.service';
import { setActiveRoute } from '../../services/map.service';
import { useMapStore } from '../../stores/mapStore';
import { showNotice } from '../../stores/noticeStore';
import { offerUndo } from '../../stores/undoStore';
import { showFailure } from '../../utils/errors';

async function restore(route: Route, wasOnMap: boolean): Promise<void> {
  await saveRoute(route);
  if (wasOnMap && !useMapStore.getState().activeRoute) await setActiveRoute(route);
}

export async function deleteWithUndo({ id, name }: Pick<Route, 'id' | 'name'>): Promise<void> {
  const route = await loadRoute(id);
  const wasOnMap = useMapStore.getState().activeRoute?.id === id;
  await deleteRoute(id);
  const text = `Deleted “${name}”`;
  if (route) offerUndo(text, () => restore(route, wasOnMap).catch(showFailure));
  else showNotice(text);
}
