// What the phone must know offline is written in both JavaScript and SQL. These hold the two equal.
import fc from 'fast-check';
import { conflictsOf } from '#rules/conflicts';
import { REQUEST_TYPES, changedFields, requestSchema } from '#rules/request';
import { isEmail } from '#rules/text';
import { MINUTE, isoOf } from '#rules/time';
import { sql } from '@/dev/stack/database';
import { decide, newSite } from '@/dev/stack/sites';

const spanOf = (start, minutes) => ({ starts_at: isoOf(start), ends_at: isoOf(start + minutes * MINUTE) });

const textAround = (limit) =>
  fc
    .tuple(
      fc.constantFrom('', ' ', '\u00a0\n'),
      fc.constantFrom('a', 'é', '🏗'),
      fc.constantFrom(0, 1, 1, 2, limit, limit, limit + 1),
    )
    .map(([space, letter, length]) => space + letter.repeat(length) + space);

test('the device and the server take the same requests, and tidy them alike', async () => {
  const site = await newSite();
  const anyFields = fc.record({
    type: fc.constantFrom(...REQUEST_TYPES),
    title: textAround(120),
    company: textAround(80),
    notes: textAround(2000),
    load_description: textAround(200),
    mix_design: textAround(200),
    load_kg: fc.constantFrom(null, 0, 2041.165665, 5e6, 5e6 + 1),
    volume_m3: fc.constantFrom(null, -1, 7.5, 50_000, 50_001),
  });
  const outcomes = new Set();
  await fc.assert(
    fc.asyncProperty(anyFields, fc.constantFrom(0, 1, 60, 60, 720, 721), async (typed, minutes) => {
      const fields = { ...typed, ...spanOf(Date.UTC(2027, 5, 15, 12), minutes) };
      const onDevice = requestSchema.safeParse(fields);
      const saved = await site.book(fields).catch((error) => expect(error.key).toBe('invalid'));
      expect(Boolean(saved)).toBe(onDevice.success);
      if (saved) expect(changedFields(saved, onDevice.data)).toEqual({});
      outcomes.add(onDevice.success);
    }),
  );
  expect(outcomes.size).toBe(2);
});

test('the device and the server find the same conflicts', async () => {
  const site = await newSite();
  const anyRequest = fc.record({
    halfHour: fc.nat(96),
    minutes: fc.constantFrom(30, 60, 240, 720),
    gate_id: fc.constantFrom(null, site.gateA, site.gateB),
    equipment_ids: fc.subarray([site.crane, site.hoist]),
    action: fc.constantFrom(null, null, 'void', 'reject'),
  });
  const requests = [];
  for (const { halfHour, minutes, action, ...fields } of fc.sample(anyRequest, 50)) {
    const request = await site.book({ ...fields, ...spanOf(Date.UTC(2027, 5, 15, 0, halfHour * 30), minutes) });
    requests.push(action ? await decide(site.admin, request, action, { reason: 'No room' }) : request);
  }

  const idsOf = (list) => list.map(({ id }) => id).sort();
  const rows = await sql('select id, private.conflicts_of(r) as found from public.requests r where project_id = $1', [
    site.project.id,
  ]);
  for (const request of requests) {
    expect(idsOf(rows.find(({ id }) => id === request.id).found)).toEqual(idsOf(conflictsOf(request, requests)));
  }
});

test('the device and the server take the same addresses', async () => {
  const part = fc.string({ unit: fc.constantFrom(...'aaab1.-+_ @'), maxLength: 4 });
  const anyAddress = fc.tuple(part, part, part).map(([name, host, top]) => `${name}@${host}.${top}`);
  const texts = [...fc.sample(anyAddress, 500), "o'neil@site.example"];
  const rows = await sql('select text from unnest($1::text[]) text where private.is_email(text)', [texts]);
  expect(rows.map(({ text }) => text)).toEqual(texts.filter(isEmail));
});
