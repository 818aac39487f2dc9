import type { Route } from '@dustline/core/schemas/route';
import { deleteRoute, loadRoute, saveRoute } from '../../services/library/library.service';
import { showNotice } from '../../stores/noticeStore';
import { showFailure } from '../../utils/errors';

export async function deleteWithUndo({ id, name }: Pick<Route, 'id' | 'name'>): Promise<void> {
  const route = await loadRoute(id);
  await deleteRoute(id);
  showNotice(`Deleted “${name}”`, {
    action: route && { label: 'Undo', onPress: () => saveRoute(route).catch(showFailure) },
  });
}
