import { runWithFaults } from '@/dev/testing/faultRun';

test('through lost calls, lost answers and restarts, each write lands once or shows as not sent', async () => {
  const outcome = await runWithFaults({ writes: 500, seed: 142 });
  expect(outcome).toMatchObject({ lost: 0, doubled: 0, devicesAstray: 0 });
  expect(Math.min(...Object.values(outcome.faults))).toBeGreaterThan(0);
  expect(outcome.notSent).toBeLessThan(outcome.accepted * 0.8);
});
