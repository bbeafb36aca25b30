// One project, and every kind of caller who might knock on it.
import { sql } from '../../../dev/stack/database.js';
import { newApi, newPerson } from '../../../dev/stack/people.js';
import { join, newProject, newSite } from '../../../dev/stack/sites.js';
import { addPhoto, comment } from '../../../dev/stack/talk.js';

export const NOBODY = [];
export const ADMINS = ['admin', 'owner'];
export const MEMBERS = ['member', ...ADMINS];
export const SIGNED_IN = ['outsider', 'asking', 'removed', 'adminElsewhere', ...MEMBERS];
export const CALLERS = ['signedOut', ...SIGNED_IN];

/** What a test expects of each caller. */
export const onlyFor = (allowed) =>
  Object.fromEntries(CALLERS.map((name) => [name, allowed.includes(name) ? 'allowed' : 'refused']));

/** What each of these callers got from `attempt`. */
export async function outcomesFor({ callers }, attempt, names = CALLERS) {
  return Object.fromEntries(await Promise.all(names.map(async (name) => [name, await attempt(callers[name])])));
}

const ACCESS_REFUSALS = ['not_member', 'not_allowed', 'admins_only', 'owner_only'];

/** 'refused' only if it was for who the caller is. Any other failure shows as itself, and fails the test. */
export function refusalOf(error, alsoRefusedAs) {
  const signedOut = ['42501', 'PT401'].includes(error.cause?.code);
  if (signedOut || (error.key && [...ACCESS_REFUSALS, alsoRefusedAs].includes(error.key))) return 'refused';
  return `${error.message} ${JSON.stringify(error.cause ?? error.details)}`;
}

export async function newStage() {
  const [site, outsider, asking, adminElsewhere, neighbour] = await Promise.all([
    newSite(),
    ...['Out Sider', 'Kim Adler', 'Next Door', 'Pat Reyes'].map((name) => newPerson(name)),
  ]);
  const here = { project_id: site.project.id };
  const elsewhere = await newProject(neighbour, { name: 'Eastside Depot', company: 'Eastside' });
  const [admin, removed, code, request] = await Promise.all([
    site.addMember('Marcus Webb', { role: 'admin' }),
    site.addMember('Once Admin', { role: 'admin' }),
    site.admin.rpc('renew_join_code', here),
    site.book({ title: 'Vault door', gate_id: site.gateA }),
    join(neighbour, elsewhere, adminElsewhere, { role: 'admin', company: 'Eastside' }),
  ]);
  const [said, photo] = await Promise.all([
    comment(site.member, request, 'Key is under the mat'),
    addPhoto(site.member, request),
    asking.rpc('ask_to_join', { code, company: 'Adler Tile' }),
    site.admin.rpc('remove_member', { ...here, user_id: removed.id }),
  ]);

  const { member, admin: owner } = site;
  const callers = { signedOut: newApi(), outsider, asking, removed, adminElsewhere, member, admin, owner };
  const secrets = [site.project.id, code, request.title, said.body, member.name, member.email, 'Apex Mechanical'];
  return { site, here, elsewhere, callers, code, request, said, photo, secrets };
}

/** A digest of each table's rows for the project, to show that a call changed nothing. */
export async function recordOf({ site }) {
  const tables = await sql(
    `select table_name from information_schema.columns where table_schema = 'public' and column_name = 'project_id'`,
  );
  const digest = (table, key) =>
    `(select md5(string_agg(t::text, '' order by t::text)) from public.${table} t where ${key} = $1) as ${table}`;
  const digests = [digest('projects', 'id'), ...tables.map(({ table_name }) => digest(table_name, 'project_id'))];
  return sql(`select ${digests.join()}`, [site.project.id]);
}
