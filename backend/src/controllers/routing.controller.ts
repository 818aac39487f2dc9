import type { routingApi } from '@dustline/core/api/routing';
import type { Controllers } from './controller';

export const routingController: Controllers<typeof routingApi> = {
  leg: ({ region }, { body }) => region.roads.ask('leg', body),
  tarmac: ({ region }, { body }) => region.roads.ask('tarmac', body),
  elevation: ({ region }, { body }) => region.roads.ask('elevation', body),
  match: ({ region }, { body }) => region.roads.ask('match', body),
  graph: ({ region }, { body }) => region.roads.ask('graph', body),
  graphSize: ({ region }, { body }) => region.roads.ask('graphSize', body),
};
