import { run } from '../shell.js';

export default async function lint() {
  await run('eslint', ['.', '--max-warnings', '0']);
  await run('prettier', ['--check', '--cache', '--log-level', 'warn', '.']);
}
