import type { routingApi } from '@dustline/core/api/routing';
import type { Answer, Input } from '@dustline/region/roads/answers';
import type { LineQuestion, Search } from '@dustline/region/roads/roadTasks';
import { JsonText } from '../bulk/jsonText';
import type { ServerContext } from '../config/context';
import type { Controllers } from './controller';

const search =
  <Q extends Search>(question: Q) =>
  ({ region, caller }: ServerContext, { body }: { body: Input<Q> }): Promise<Answer<Q>> =>
    region.roads.ask(question, body, caller);

const aboutLine =
  (question: LineQuestion) =>
  async ({ region, caller }: ServerContext, { body }: { body: string }): Promise<JsonText> =>
    new JsonText(await region.roads.askAboutLine(question, body, caller));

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
