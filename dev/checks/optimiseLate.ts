import { setFlagsFromString } from 'node:v8';

// Each test file loads its code afresh and drops it in seconds, so only the hottest loops repay optimising.
setFlagsFromString(
  process.versions.node.startsWith('20.')
    ? '--interrupt-budget=1500000'
    : '--invocation-count-for-turbofan=30000',
);
