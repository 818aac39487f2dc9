import { practicePack } from '@dustline/dev/region/packs';
import { startThrowAwayStack, type Stack } from '@dustline/dev/server/stack';

/** A real server, database and mail inbox for one test file. Its fields are set before the tests. */
export function testServer(pack = practicePack, parts = {}) {
  const stack = {} as Stack;
  beforeAll(async () => {
    Object.assign(stack, await startThrowAwayStack(await pack(), parts));
  }, 300_000);
  afterAll(() => stack.close());
  return stack;
}
