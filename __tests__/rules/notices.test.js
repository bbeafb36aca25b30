import fc from 'fast-check';
import { linkOf } from '#rules/notices';
import { isoOf, toSite } from '#rules/time';
import { inboxRows } from '@/features/notices/inboxRows';
import { payloadOf } from '@/supabase/functions/scheduled-run/pushPayload';

const ZONE = 'America/New_York';
const instant = fc.integer({ min: Date.UTC(2027, 2, 12), max: Date.UTC(2027, 2, 17) }).map(isoOf);
const text = (longest) =>
  fc.oneof(
    fc.string({ unit: 'binary', minLength: 1, maxLength: longest, size: 'max' }),
    fc.constantFrom('🏗', '\u0001', '"').map((character) => character.repeat(longest)),
  );
const request = fc.record({
  id: fc.uuid(),
  number: fc.nat(),
  title: text(120),
  starts_at: instant,
  ends_at: instant,
  places: fc.array(text(80), { maxLength: 21 }),
});

test('a push stays under the 4 KB that phones allow, whatever people typed', () => {
  const notices = fc.record({
    id: fc.nat(),
    kind: fc.constantFrom('needs_approval', 'rejected', 'closure_hit'),
    project_id: fc.uuid(),
    project_name: text(80),
    actor: text(80),
    note: text(500),
    requests: fc.array(request, { minLength: 1, maxLength: 8 }),
  });
  fc.assert(
    fc.property(notices, (notice) => {
      const payload = payloadOf({ ...notice, count: notice.requests.length, time_zone: ZONE }, 'en-US', 0);
      expect(Buffer.byteLength(JSON.stringify(payload))).toBeLessThan(3800);
      expect(payload.title + payload.body).not.toMatch(/[\ud800-\udfff]/u);
      expect(payload.title).not.toContain('\n');
    }),
    { numRuns: 60 },
  );
});

test('a summary opens the site’s day of its first request, not the day in UTC', () => {
  const requests = [{ id: 'a', starts_at: '2027-06-16T02:00:00Z' }];
  const link = linkOf({ id: 7, kind: 'approved', project_id: 'p', count: 3, requests, time_zone: ZONE });
  expect(link).toEqual({ notice_id: '7', project_id: 'p', opens: 'day', date: '2027-06-15' });
});

test('the inbox has every notice once, newest first, under one heading for its site day', () => {
  fc.assert(
    fc.property(fc.array(instant), (times) => {
      const rows = inboxRows(
        times.map((at, id) => ({ id, at })),
        ZONE,
      );
      const days = rows.flatMap(({ day }) => day ?? []);
      expect(days).toEqual([...new Set(days)].sort().reverse());
      expect(rows.flatMap(({ notice }) => notice?.at ?? [])).toEqual([...times].sort().reverse());
      let heading;
      for (const { day, notice } of rows) {
        heading = day ?? heading;
        if (notice) expect(toSite(notice.at, ZONE).date).toBe(heading);
      }
    }),
  );
});
