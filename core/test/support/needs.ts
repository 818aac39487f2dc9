import { has } from '@dustline/dev/checks/requirements';

/** `describe`, reported as skipped on a machine that lacks what the tests need. */
export const describeWith = (...needs: Parameters<typeof has>[0][]) =>
  needs.every(has) ? describe : describe.skip;
