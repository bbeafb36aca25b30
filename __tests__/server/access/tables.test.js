import { sql } from '@/dev/stack/database';
import { newEmail } from '@/dev/stack/people';
import { close } from '@/dev/stack/planning';
import { setPreferences } from '@/dev/stack/pushes';
import { operationOn } from '@/dev/stack/sites';
import { newImport } from './sqlFunctions';
import { ADMINS, MEMBERS, NOBODY, newStage, onlyFor, outcomesFor, refusalOf } from './stage';

const THEMSELVES = ['member'];
const membersOwn = ({ here, site }) => ({ ...here, user_id: site.member.id });

/** Who may do what to a table's `rows`, which are the project's unless it says otherwise. The rest is for nobody. */
const TABLES = {
  profiles: {
    select: THEMSELVES,
    update: THEMSELVES,
    rows: ({ site }) => ({ id: site.member.id }),
    change: { phone: '555 0100' },
  },
  accounts: { select: THEMSELVES, rows: ({ site }) => ({ owner_id: site.member.id }), change: { plan: 'paid' } },
  notification_prefs: { select: THEMSELVES, insert: THEMSELVES, update: THEMSELVES, rows: membersOwn },
  follows: { select: THEMSELVES, rows: membersOwn },
  projects: { select: MEMBERS, rows: ({ site }) => ({ id: site.project.id }) },
  memberships: { select: MEMBERS, rows: membersOwn, change: { role: 'admin' } },
  gates: { select: MEMBERS },
  equipment: { select: MEMBERS },
  features: { select: MEMBERS },
  requests: { select: MEMBERS, change: { status: 'approved' } },
  events: { select: MEMBERS },
  closures: { select: MEMBERS },
  comments: { select: MEMBERS },
  acknowledgements: { select: MEMBERS },
  photos: { select: MEMBERS },
  invitations: { select: ADMINS },
  join_codes: { select: ADMINS },
  join_requests: { select: ADMINS },
  import_jobs: { select: ADMINS },
};

const OPERATIONS = {
  select: (table, rows) => table.select().match(rows),
  insert: (table, rows) => table.upsert(rows).select(),
  update: (table, rows, change = rows) => table.update(change).match(rows).select(),
  delete: (table, rows) => table.delete().match(rows).select(),
};

const relationsIn = async (schema) =>
  (
    await sql(
      `select relname from pg_class where relnamespace = $1::regnamespace and relkind in ('r', 'p', 'v', 'm', 'f')`,
      [schema],
    )
  ).map(({ relname }) => relname);

let stage;
beforeAll(async () => {
  stage = await newStage();
  const { site, here, request, said } = stage;
  await Promise.all([
    site.add('features', { name: 'Footings' }),
    close(site.admin, site.project, { date: site.date }),
    setPreferences(site.member, site.project, { realtime: 'all' }),
    site.admin.rpc('acknowledge_comment', { ...operationOn(request), comment_id: said.id }),
    site.admin.rpc('invite_people', { ...here, emails: [newEmail()], role: 'member' }),
    site.admin.rpc('preview_import', { ...here, ...newImport(), error_rows: 0 }),
  ]);
});

test('every table and view is listed', async () => {
  expect(Object.keys(TABLES).sort()).toEqual((await relationsIn('public')).sort());
});

describe.each(Object.entries(TABLES))('%s', (name, { rows = ({ here }) => here, change, ...allowed }) => {
  test.each(Object.entries(OPERATIONS))('takes a %s only from those it should', async (operation, build) => {
    const attempt = (caller) =>
      caller
        .run((db) => build(db.from(name), rows(stage), change))
        .then((reached) => (reached.length > 0 ? 'allowed' : 'refused'), refusalOf);
    expect(await outcomesFor(stage, attempt)).toEqual(onlyFor(allowed[operation] ?? NOBODY));
  });
});

test('nobody reads a private table, push tokens included', async () => {
  const tables = await relationsIn('private');
  expect(tables).toContain('push_tokens');
  for (const table of tables) {
    const attempt = async ({ client }) =>
      (await client.schema('private').from(table).select().retry(false)).error ? 'refused' : table;
    expect(await outcomesFor(stage, attempt)).toEqual(onlyFor(NOBODY));
  }
});
