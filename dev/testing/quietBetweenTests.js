// The router's queue outlives a test's app, so a save that ended after its test would navigate in the next one.
import { waitFor } from '../stack/waitFor.js';

const QUIET_MS = 400;
const send = globalThis.fetch;
let underWay = 0;
let lastAnswerAt = -Infinity;

globalThis.fetch = (...call) => {
  underWay += 1;
  return send(...call).finally(() => {
    underWay -= 1;
    lastAnswerAt = performance.now();
  });
};

// Set up before the testing library's own hook, so it runs while the app is still there.
afterEach(() => waitFor(() => underWay === 0 && performance.now() - lastAnswerAt > QUIET_MS, 'the calls to end'));
