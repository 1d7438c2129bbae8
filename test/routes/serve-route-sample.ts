// A child process of the Jest route tests, whose React Native environment cannot load the server.
import { startScratchStack } from '@rumfa/dev/stack';

import { createRouteSample, SAMPLE_TIME } from './route-sample';

const stack = await startScratchStack();
try {
  const { sessions, pathsByPattern } = await createRouteSample(stack);
  stack.clock.freezeAt(SAMPLE_TIME);
  process.send({ apiUrl: stack.url, nowMs: SAMPLE_TIME.getTime(), sessions, pathsByPattern });
  await new Promise((resolve) => process.once('message', resolve));
} finally {
  await stack.stop();
}
process.exit();
