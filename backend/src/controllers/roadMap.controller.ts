import type { roadMapApi } from '@dustline/core/api/roadMap';
import { waysNear } from '@dustline/core/live/roadMap';
import type { Controllers } from './controller';

export const roadMapController: Controllers<typeof roadMapApi> = {
  near: ({ region }, { body }) => waysNear(region.roads.graph, body),
};
