import { namesWhatIsGone, withoutWhatIsGone } from './withoutWhatIsGone';

const fields = { title: 'Rooftop unit', gate_id: 'gate', equipment_ids: ['crane', 'forklift'] };
const refusedFor = (field, reason = 'unavailable') => ({ args: { fields }, failure: { details: { field, reason } } });

test('a pick whose forklift has gone keeps its crane', async () => {
  const inService = async (ids) => ids.filter((id) => id !== 'forklift');
  const kept = { ...fields, equipment_ids: ['crane'] };
  expect(await withoutWhatIsGone({ ...refusedFor('equipment_ids'), patch: fields }, inService)).toEqual({
    args: { fields: kept },
    patch: kept,
  });
});

test('a repeat whose gate has gone loses it on every date', async () => {
  const repeat = { ...refusedFor('gate_id'), creates: [fields, fields] };
  const kept = { ...fields, gate_id: null };
  expect(namesWhatIsGone(repeat)).toBe(true);
  expect(await withoutWhatIsGone(repeat)).toEqual({ args: { fields: kept }, creates: [kept, kept] });
});

test('no other refusal is mended by leaving something out', () => {
  expect(namesWhatIsGone(refusedFor('title', 'too_long'))).toBe(false);
});
