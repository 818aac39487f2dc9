import type { routingApi } from '@dustline/core/api/routing';
import type { LineQuestion } from '@dustline/region/roads/roadTasks';
import { JsonText } from '../bulk/jsonText';
import { pacing } from '../bulk/pacing';
import type { ServerContext } from '../config/context';
import type { Controllers } from './controller';

// Short answers are worked out on the main thread, and a planner may ask for hundreds at once.
const paced = pacing();

const aboutLine =
  (question: LineQuestion) =>
  async ({ region }: ServerContext, { body }: { body: string }): Promise<JsonText> =>
    new JsonText(await paced(() => region.roads.askAboutLine(question, body)));

export const routingController: Controllers<typeof routingApi> = {
  leg: ({ region }, { body }) => paced(() => region.roads.ask('leg', body)),
  tarmac: ({ region }, { body }) => paced(() => region.roads.ask('tarmac', body)),
  elevation: aboutLine('elevation'),
  match: aboutLine('match'),
  graph: aboutLine('graph'),
  graphSize: aboutLine('graphSize'),
};
