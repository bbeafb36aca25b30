import fc from 'fast-check';
import { edit } from '@/features/requests/requestWrites';
import { differencesOf, keepMine } from './versions';

const at = (hour) => `2027-06-15T${hour}:00:00.000Z`;
const seen = {
  id: 'a',
  title: 'Drywall',
  notes: null,
  company: null,
  equipment_ids: [],
  status: 'pending',
  starts_at: at(13),
  ends_at: at(14),
  updated_at: '1',
};

async function written(edits, newer) {
  const outbox = { add: jest.fn(), discard: jest.fn() };
  await keepMine(outbox, edits, newer);
  return outbox.add.mock.lastCall?.[0].args;
}

test('keeping mine writes only what I changed, on the newer version, and never a status', async () => {
  const text = fc.constantFrom('A', 'B', 'C');
  const changes = fc.record({ title: text, notes: text, company: text }, { requiredKeys: [] });
  await fc.assert(
    fc.asyncProperty(changes, changes, fc.constantFrom('pending', 'approved'), async (mine, theirs, status) => {
      fc.pre(Object.keys(mine).length > 0);
      const newer = { ...seen, ...theirs, status, updated_at: '2' };
      const args = await written([edit(seen, mine)], newer);
      expect({ ...newer, ...args?.fields }).toEqual({ ...newer, ...mine });
      expect(args?.seen ?? '2').toBe('2');
    }),
  );
});

test('my later end is not joined to their new start', async () => {
  const newer = { ...seen, starts_at: at(18), ends_at: at(19), status: 'approved' };
  const edits = [edit(seen, { ends_at: at(15) })];
  expect((await written(edits, newer)).fields).toEqual({ starts_at: at(13), ends_at: at(15) });
  expect(differencesOf(edits, newer)[0]).toMatchObject({ field: 'status', theirs: 'approved', mine: 'pending' });
});
