import { run } from '../shell.js';
import { startTestStack } from '../stack/testStack.js';

export default async function testUnit(args = []) {
  await startTestStack();
  // A device far from the sites in the tests shows up any use of its own zone.
  const env = { TZ: 'America/Los_Angeles', LC_ALL: 'en_US.UTF-8' };
  // The app's cache keeps timers of a day, which jest would wait for.
  await run('jest', [...args, '--maxWorkers', '2', '--forceExit', '--selectProjects', 'ios', 'android'], { env });
}
