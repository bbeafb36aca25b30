import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { seededRandom } from '@/dev/seededRandom';
import { stackAddress } from '@/dev/stack/address';
import { sql } from '@/dev/stack/database';
import { newSite } from '@/dev/stack/sites';
import { comment } from '@/dev/stack/talk';
import { tally } from '@/dev/testing/refusals';

const TRIES = 30;
const nested = (depth) => JSON.parse('['.repeat(depth) + ']'.repeat(depth));
const ODD_VALUES = [
  ...[
    null,
    '',
    ' ',
    'x'.repeat(20_000),
    '\0',
    '\ud83c',
    "'; --",
    '%_\\',
    'infinity',
    'NaN',
    '0000-00-00',
    '9999-12-31',
  ],
  ...[-1, 0, 1e308, 2 ** 31, 0.5, true, randomUUID(), [], [null], [[1]], [{}], {}, { a: null }, nested(200)],
];

let site, usual;
const random = seededRandom(142);

beforeAll(async () => {
  site = await newSite();
  const request = await site.book();
  const { starts_at, ends_at } = request;
  const { id: comment_id } = await comment(site.admin, request, 'At the gate');
  const settings = { name: 'Gate C', time_zone: 'UTC', work_start: '06:00', work_end: '18:00', units: 'metric' };
  const booking = {
    type: 'crane',
    title: 'Steel',
    starts_at,
    ends_at,
    gate_id: site.gateA,
    equipment_ids: [],
    load_kg: 1,
  };
  const closure = { starts_at, ends_at, gate_id: site.gateA, reason: 'Wind' };
  // Sound values by name and by type, so that a call gets past the first checks and its one odd value is reached.
  usual = () => ({
    ...{ project_id: site.project.id, request_id: request.id, user_id: site.member.id, comment_id, id: randomUUID() },
    ...{ seen: request.updated_at, action: 'approve', list: 'gates', kind: 'gates', role: 'member', ...settings },
    ...{ first: site.date, last: site.date, rows: [settings], fields: random.pick([settings, booking, closure]) },
    ...{ uuid: randomUUID(), text: 'Gate', boolean: false, integer: 1, bigint: 1, date: site.date, jsonb: [booking] },
    ...{ 'timestamp with time zone': starts_at, 'uuid[]': [request.id], 'text[]': ['sam@site.example'] },
  });
});

/** The value with one part of it, at any depth, made odd. */
function spoiled(value, depth = 0) {
  const keys = value && typeof value === 'object' ? Object.keys(value) : [];
  if (keys.length === 0 || (depth > 0 && random.chance(0.3))) return random.pick(ODD_VALUES);
  const key = random.pick(keys);
  return Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: spoiled(value[key], depth + 1) });
}

/**
 * The local data API answers 500 by itself, before any function runs, when it cannot bind a value. For a number or an
 * object as a date or an array, PostgREST answers 400. For an array nested too deep it answers 500 too.
 */
function reachesFunction(value, type) {
  if (value === null || typeof value === 'string') return true;
  if (type.endsWith('[]')) return Array.isArray(value) && !JSON.stringify(value).includes('[[[[');
  return !/^(date|timestamp)/.test(type);
}

// The Postgres errors that PostgREST answers with a 5xx, whatever the local data API does.
const SERVER_ERRORS = /"code":\s*"(08|09|25(?!006)|2D|38|39|3B|40|5[34578]|F0|HV|P0(?!001)|XX|42P17)/;

async function faultOf(path, body) {
  const { url, key } = stackAddress();
  const headers = {
    apikey: key,
    Authorization: `Bearer ${site.admin.session.access_token}`,
    'Content-Type': 'application/json',
  };
  const answer = await fetch(url + path, { method: 'POST', headers, body });
  const text = await answer.text();
  const isFault = answer.status >= 500 || SERVER_ERRORS.test(text) || /\bat .+:\d+:\d+|PL\/pgSQL function/.test(text);
  return isFault ? [`${path} ${body.slice(0, 300)} answered ${answer.status} ${text.slice(0, 200)}`] : [];
}

test('no Edge Function answers malformed input with a 5xx or a trace', async () => {
  const faults = [];
  for (const name of readdirSync('supabase/functions').filter((entry) => /^[a-z-]+$/.test(entry))) {
    const bodies = [
      '',
      '{',
      'null',
      '[]',
      '['.repeat(100_000),
      ...Array.from({ length: TRIES * 2 }, () => JSON.stringify(spoiled(usual()))),
    ];
    for (const body of bodies) faults.push(...(await faultOf(`/functions/v1/${name}`, body)));
  }
  expect(faults).toEqual([]);
});

test.each([[nested(8)], ['{{{{{{{{}}}}}}}}']])('a list of ids that is nested too deep is refused: %j', async (ids) => {
  const here = { project_id: site.project.id };
  const rows = [{ row: 2, fields: { equipment_ids: ids } }];
  const calls = [
    site.book({ equipment_ids: ids }),
    site.admin.rpc('update_member', { ...here, user_id: site.member.id, fields: { operator_of: ids } }),
    site.admin.rpc('preview_import', { ...here, kind: 'requests', file_name: 'week.csv', rows, error_rows: 0 }),
  ];
  expect(await tally(calls)).toEqual({ invalid: 3 });
});

test('no SQL function answers malformed input with a 5xx or a trace', async () => {
  // Those that can end the site come last, so that the others still have one to work on.
  const functions = await sql(
    `select proname as name, proargnames[1:pronargs] as names, proargtypes::regtype[]::text[] as types from pg_proc
     where pronamespace = 'public'::regnamespace and pronargs > 0 and has_function_privilege('authenticated', oid, 'execute')
     order by proname ~ '_project$|archive|remove_member', proname ~ '^delete', proname`,
  );
  const faults = [];
  for (const { name, names, types } of functions) {
    for (let count = 0; count < TRIES; count += 1) {
      const sound = usual();
      const args = Object.fromEntries(
        names.map((arg, index) => [arg, sound[arg.slice(2)] ?? sound[types[index]] ?? null]),
      );
      const odd = spoiled(args);
      if (!names.every((arg, index) => reachesFunction(odd[arg], types[index]))) continue;
      faults.push(...(await faultOf(`/rest/v1/rpc/${name}`, JSON.stringify(odd))));
    }
  }
  expect(functions.length).toBeGreaterThan(40);
  expect(faults).toEqual([]);
});
