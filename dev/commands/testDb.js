import { run } from '../shell.js';
import { startTestStack } from '../stack/testStack.js';

export default async function testDb(args = []) {
  const stack = await startTestStack();
  if (args.length === 0) await stack.cli(['test', 'db'], { quiet: false });
  await run('jest', [...args, '--maxWorkers', '2', '--selectProjects', 'server']);
}
