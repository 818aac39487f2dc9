import type { routingApi } from '@dustline/core/api/routing';
import type { Answer, Input } from '@dustline/region/roads/answers';
import type { LineQuestion, Search } from '@dustline/region/roads/roadTasks';
import { JsonText } from '../bulk/jsonText';
import type { ServerContext } from '../config/context';
import type { Controllers } from './controller';

// Short answers are worked out on the main thread, and a planner may ask for hundreds at once.
const search =
  <Q extends Search>(question: Q) =>
  ({ region, paced, caller }: ServerContext, { body }: { body: Input<Q> }): Promise<Answer<Q>> =>
    paced(() => region.roads.ask(question, body, caller), caller);

const aboutLine =
  (question: LineQuestion) =>
  async ({ region, paced, caller }: ServerContext, { body }: { body: string }): Promise<JsonText> =>
    new JsonText(await paced(() => region.roads.askAboutLine(question, body, caller), caller));

export const routingController: Controllers<typeof routingApi> = {
  leg: search('leg'),
  loops: search('loops'),
  tarmac: search('tarmac'),
  nearest: search('nearest'),
  turnOffs: aboutLine('turnOffs'),
  elevation: aboutLine('elevation'),
  match: aboutLine('match'),
  graph: aboutLine('graph'),
  graphSize: aboutLine('graphSize'),
};
