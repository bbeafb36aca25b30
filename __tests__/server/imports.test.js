import { resolveSpan } from '#rules/span';
import { addDays } from '#rules/time';
import { newEmail, newPerson } from '@/dev/stack/people';
import { SITE_ZONE, edit, newSite } from '@/dev/stack/sites';
import { outcomeOf } from '@/dev/testing/refusals';

let site;
beforeAll(async () => {
  site = await newSite();
});

const at = (date, start = '07:00', end = '08:00') => resolveSpan({ date, start, end }, SITE_ZONE);
const truck = (date, more) => ({ type: 'delivery', title: 'Studs', ...at(date), ...more });
const numbered = (records) => records.map((fields, index) => ({ row: index + 2, fields }));
const about = (kind, records) => ({ project_id: site.project.id, kind, file_name: 'log.csv', rows: numbered(records) });
const check = (kind, records, person = site.admin) => person.invoke('check-import', about(kind, records));
const confirm = ({ job }, person = site.admin) =>
  person.rpc('confirm_import', { project_id: job.project_id, job_id: job.id });
const importAll = async (kind, records) => (await confirm(await check(kind, records))).job;
const rowsOf = (table, match) =>
  site.admin.readAll((db) =>
    db
      .from(table)
      .select()
      .match({ project_id: site.project.id, ...match }),
  );

test('nothing is saved before Confirm, and confirming twice saves once', async () => {
  const preview = await check('requests', [
    truck('2031-01-06', { title: 'Once', status: 'approved' }),
    truck('2031-01-06', { title: '' }),
  ]);
  expect(preview).toMatchObject({ job: { status: 'preview', row_count: 2, error_rows: 1 }, errors: [{ row: 3 }] });
  expect(await rowsOf('requests', { title: 'Once' })).toEqual([]);

  const answers = await Promise.all([confirm(preview), confirm(preview)]);
  expect(answers).toMatchObject(Array(2).fill({ job: { status: 'done', saved_rows: 1 } }));
  expect(await rowsOf('requests', { title: 'Once' })).toMatchObject([{ status: 'pending', created_by: site.admin.id }]);
  expect(await rowsOf('events', { batch_id: preview.job.id })).toMatchObject([{ kind: 'created' }]);
});

test('two previews of one file, confirmed together, save it once', async () => {
  const previews = await Promise.all([1, 2].map(() => check('requests', [truck('2031-01-07')])));
  const answers = await Promise.all(previews.map((preview) => confirm(preview)));
  expect(answers.map(({ job }) => job.saved_rows).sort()).toEqual([0, 1]);
});

test('like trucks are all kept, and a mended file adds only its mended row, even after a move', async () => {
  const like = (notes) => truck('2031-01-08', { title: 'Block', notes });
  expect((await importAll('requests', [like('Second'), like('Third')])).saved_rows).toBe(2);
  await edit(site.admin, (await rowsOf('requests', { notes: 'Second' }))[0], at('2031-01-09'));

  const mended = await check('requests', [like('First'), like('Second'), like('Third')]);
  expect(Object.keys(mended.held)).toEqual(['3', '4']);
  await confirm(mended);
  expect((await rowsOf('requests', { title: 'Block' })).map(({ notes }) => notes).sort()).toEqual([
    'First',
    'Second',
    'Third',
  ]);
});

test('a row is skipped for a booking made in the app, and marked for its conflicts', async () => {
  const date = '2031-01-10';
  const booked = await site.book({ ...truck(date), gate_id: site.gateA });
  const fields = { ...at(date), gate_id: site.gateB, reason: 'Paving' };
  await site.admin.rpc('create_closure', { project_id: site.project.id, closure_id: crypto.randomUUID(), fields });
  const { held, conflicts, clashes } = await check('requests', [
    truck(date, { title: 'STUDS', gate: 'Gate A' }),
    truck(date, { title: 'Track', gate: 'Gate A', equipment: ['Hoist'] }),
    truck(date, { title: 'Pipe', gate: 'Gate B', equipment: ['Hoist'] }),
    truck(date, { ...at(date, '08:00', '09:00'), gate: 'Gate A', equipment: ['Hoist'] }),
  ]);
  expect(held).toEqual({ 2: { as: 'request', number: booked.number } });
  expect(conflicts).toEqual({
    3: { count: 1, number: booked.number, title: 'Studs' },
    4: { count: 1, reason: 'Paving' },
  });
  expect(clashes).toEqual({ 3: 4, 4: 3 });
});

test('names are matched as people write them, and an unknown or unclear one is an error', async () => {
  const slab = await site.add('features', { code: '03 30 00', name: 'Slab' });
  await site.add('features', { code: '03 30 00', name: 'Decks' });
  const preview = await check('requests', [
    truck('2031-01-13', { title: 'Named', gate: 'b', equipment: ['crane #1'], feature: 'slab', escort: 'sam keller' }),
    truck('2031-01-13', { gate: 'Gate Z', equipment: ['Hoist', 'Pump 9'] }),
    truck('2031-01-13', { feature: '03 30 00', gate: 'gate z' }),
    truck('2031-01-13', { escort: 'Nobody' }),
  ]);
  expect(preview.errors.map(({ reason }) => reason)).toEqual(
    [/Gate Z.*Pump 9/, /more than one feature/, /not on the team/].map((words) => expect.stringMatching(words)),
  );
  expect(preview.missing.map(({ name }) => name)).toEqual(['Gate Z', 'Pump 9']);
  await confirm(preview);
  expect(await rowsOf('requests', { title: 'Named' })).toMatchObject([
    { gate_id: site.gateB, equipment_ids: [site.crane], feature_id: slab, escort_id: site.member.id },
  ]);
});

test('if one row can no longer be saved, none is, and the job has failed', async () => {
  const item_id = await site.add('gates', { name: 'Gate Gone' });
  const preview = await check('requests', [
    truck('2031-01-14', { title: 'Lost' }),
    truck('2031-01-14', { gate: 'Gate Gone' }),
  ]);
  await site.admin.rpc('remove_list_item', { project_id: site.project.id, list: 'gates', item_id });
  expect(await confirm(preview)).toMatchObject({
    job: { status: 'failed' },
    refusal: { details: { field: 'gate_id' } },
  });
  expect(await rowsOf('requests', { title: 'Lost' })).toEqual([]);
  expect(await outcomeOf(confirm(preview))).toBe('preview_gone');
});

test('members become invitations, but for those who are here or invited', async () => {
  const [fresh, invited] = [newEmail(), newEmail()];
  await importAll('members', [{ email: invited, role: 'member' }]);
  const people = [fresh, invited, site.member.email, fresh.toUpperCase()];
  const preview = await check(
    'members',
    people.map((email) => ({ email, role: 'admin', company: 'Peña' })),
  );
  expect(preview.held).toEqual({ 3: { as: 'invitation' }, 4: { as: 'member' }, 5: { as: 'row', number: 2 } });
  await confirm(preview);
  expect(await rowsOf('invitations', { role: 'admin' })).toMatchObject([{ email: fresh, company: 'Peña' }]);
});

test('lists gain only what is new, and a retired gate comes back as itself', async () => {
  const item_id = await site.add('gates', { name: 'Old gate' });
  await site.book({ gate_id: item_id });
  await site.admin.rpc('remove_list_item', { project_id: site.project.id, list: 'gates', item_id });
  const gates = await importAll(
    'gates',
    ['gate a', 'North', 'NORTH', 'Old gate'].map((name) => ({ name })),
  );
  expect(gates.saved_rows).toBe(2);
  expect(await rowsOf('gates', { name: 'Old gate' })).toMatchObject([{ id: item_id, active: true }]);
  expect((await importAll('gates', [{ name: 'North' }])).saved_rows).toBe(0);

  await importAll('equipment', [{ name: 'Pump 1', kind: 'pump' }]);
  await importAll(
    'features',
    ['Walls', 'Piers', 'Walls'].map((name) => ({ name, code: '033000' })),
  );
  expect(await rowsOf('equipment', { kind: 'pump' })).toMatchObject([{ name: 'Pump 1', active: true }]);
  expect(await rowsOf('features', { code: '033000' })).toHaveLength(2);
});

test('2,000 rows are saved and 2,001 refused, also by SQL itself', async () => {
  const log = Array.from({ length: 2001 }, (_, day) => truck(addDays('2032-01-01', day), { company: 'Many' }));
  expect(await outcomeOf(check('requests', log))).toBe('file_too_long');
  expect(await outcomeOf(site.admin.rpc('preview_import', { ...about('requests', log), error_rows: 0 }))).toBe(
    'file_too_long',
  );
  await importAll('requests', log.slice(1));
  expect(await rowsOf('requests', { company: 'Many' })).toHaveLength(2000);
});

test('a row that skips the function is still held to the rules', async () => {
  const { gateA } = await newSite();
  for (const fields of [{ gate_id: gateA }, { status: 'approved' }, { title: 'x'.repeat(121) }]) {
    const preview = await site.admin.rpc('preview_import', {
      ...about('requests', [truck('2031-01-15', fields)]),
      error_rows: 0,
    });
    expect((await confirm(preview)).refusal.key).toBe('invalid');
  }
});

test('malformed rows are refused or listed, and never break the server', async () => {
  const send = (rows) => site.admin.invoke('check-import', { ...about('requests', []), rows });
  for (const rows of [null, 'rows', [null], [{ row: 'two' }]]) expect(await outcomeOf(send(rows))).toBe('invalid');
  const odd = [null, 7, [], {}, truck('2031-01-16', { equipment: 'Hoist' }), truck('2031-01-16', { title: 'a\0' })];
  expect((await send(numbered(odd))).errors).toHaveLength(odd.length);
});

test('only an admin of a project that can be changed imports', async () => {
  const gate = [{ name: 'Side' }];
  const preview = await check('gates', gate);
  expect(await outcomeOf(check('gates', gate, site.member))).toBe('admins_only');
  expect(await outcomeOf(confirm(preview, site.member))).toBe('admins_only');
  expect(await outcomeOf(check('gates', gate, await newPerson()))).toBe('not_member');
  expect(await site.member.run((db) => db.from('import_jobs').select())).toEqual([]);

  const archive = (archived) => site.admin.rpc('set_archived', { project_id: site.project.id, archived });
  await archive(true);
  expect(await outcomeOf(confirm(preview))).toBe('archived');
  await archive(false);
});
