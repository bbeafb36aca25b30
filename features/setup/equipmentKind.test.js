import { kindNamedBy } from './equipmentKind';

test.each([
  ['Tower crane', 'crane'],
  ['TC2', 'crane'],
  ['Boom pump', 'pump'],
  ['Tower hoist', 'hoist'],
  ['Telehandler 1', 'forklift'],
  ['Loading dock', undefined],
])('%s suggests %s', (name, kind) => {
  expect(kindNamedBy(name)).toBe(kind);
});
