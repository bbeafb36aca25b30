import { run } from '../shell.js';

export default function testUnit(args = []) {
  // A device far from the sites in the tests shows up any use of its own zone.
  const env = { TZ: 'America/Los_Angeles', LC_ALL: 'en_US.UTF-8' };
  return run('jest', [...args, '--selectProjects', 'ios', 'android'], { env });
}
