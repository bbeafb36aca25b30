import { HOUR, isoOf } from '#rules/time';
import { closuresOver, groupOf, likelyList } from './groups';

const START = Date.UTC(2027, 5, 15, 13);
const hours = (from, to) => ({ starts_at: isoOf(START + from * HOUR), ends_at: isoOf(START + to * HOUR) });
const person = (user_id, operator_of = []) => ({ user_id, role: 'member', operator_of });
const [foreman, escort, operator] = [person('foreman'), person('escort'), person('operator', ['crane'])];
const pick = {
  status: 'approved',
  created_by: 'foreman',
  escort_id: 'escort',
  equipment_ids: ['crane'],
  ...hours(0, 2),
};
const wind = { equipment_id: 'crane', reason: 'High wind', ...hours(-3, 1) };
const groupsOf = (request, now, more) => [foreman, escort, operator].map((who) => groupOf(request, who, now, more));

test('a closure is for whoever booked to act on, until it is over or the load has arrived', () => {
  const closures = [wind, { ...wind, equipment_id: 'hoist' }];
  expect(groupsOf(pick, START - HOUR, { closures })).toEqual(['attention', 'coming', 'coming']);
  expect(closuresOver(pick, closures, START - HOUR)).toEqual([wind]);
  expect(closuresOver(pick, closures, START + HOUR)).toEqual([]);
  expect(closuresOver({ ...pick, actual_start: pick.starts_at }, closures, START)).toEqual([]);
  expect(closuresOver({ ...pick, status: 'void' }, closures, START)).toEqual([]);
});

test('what has arrived stays on top for whoever completes it', () => {
  expect(groupsOf({ ...pick, actual_start: pick.starts_at }, START + HOUR)).toEqual(['coming', 'attention', 'coming']);
});

test('the list opens on what is coming, unless the person waits for a booking of their own', () => {
  const waiting = [{ ...pick, status: 'pending' }];
  expect(likelyList({ waiting, coming: [pick] }, foreman)).toBe('waiting');
  expect(likelyList({ waiting, coming: [pick] }, escort)).toBe('coming');
  expect(likelyList({ waiting, coming: [] }, escort)).toBe('waiting');
  expect(likelyList({ waiting: [], coming: [pick] }, foreman)).toBe('coming');
});
