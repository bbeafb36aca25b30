// Turns the names in a file's rows into the project's ids.
import { folded } from '../_shared/rules/text.js';

const ONE = { gates: 'gate', equipment: 'equipment', features: 'feature of work', people: 'person' };
const NAMES_OF = {
  // A column headed Gate often holds only "A".
  gates: ({ name }) => [name, name.replace(/^gate\b/i, '')],
  equipment: ({ name }) => [name],
  features: ({ code, name }) => (code ? [`${code} ${name}`, name, code] : [name]),
  people: ({ display_name, email }) => [display_name, email ?? ''],
};

const exactKey = (name) => `=${name.toLowerCase()}`;
const looseKey = (name) => `~${folded(name).replace(/[\s#_–-]+(?=\D)|(?<=\D|^)[\s#_–-]+/g, '')}`;

/** Finds the items that a name can mean: those with exactly that name, or else those written nearly so. */
function finderOf(list, items) {
  const byKey = new Map();
  for (const item of items) {
    const names = NAMES_OF[list](item);
    for (const key of new Set([exactKey(names[0]), ...names.map(looseKey)])) {
      if (!byKey.has(key)) byKey.set(key, []);
      byKey.get(key).push(item.id ?? item.user_id);
    }
  }
  return (name) => byKey.get(exactKey(name)) ?? byKey.get(looseKey(name)) ?? [];
}

async function loadFinders(api, projectId, rows) {
  const inService = (list) =>
    api.readAll((db) => db.from(list).select().eq('project_id', projectId).eq('active', true));
  const team = (db) =>
    db.from('memberships').select('user_id, display_name, email').eq('project_id', projectId).is('removed_at', null);
  const load = async ([list, field]) => {
    const named = rows.some(({ fields }) => fields[field]?.length);
    const items = named ? await (list === 'people' ? api.readAll(team, { key: 'user_id' }) : inService(list)) : [];
    return [list, finderOf(list, items)];
  };
  const fields = { gates: 'gate', equipment: 'equipment', features: 'feature', people: 'escort' };
  return Object.fromEntries(await Promise.all(Object.entries(fields).map(load)));
}

/** Gives each row with a request's own `fields` or a `reason`, and the names that are `missing` from the site's lists. */
export async function withIds(api, projectId, rows) {
  const find = await loadFinders(api, projectId, rows);
  const missing = new Map();

  function resolve({ row, fields: { gate, equipment, feature, escort, ...fields } }) {
    const problems = [];
    function idOf(list, name) {
      if (!name) return null;
      const ids = find[list](name);
      if (ids.length > 1) {
        const fix = list === 'people' ? 'their e-mail address' : 'it in full, as Site setup does';
        problems.push(`“${name}” fits more than one ${ONE[list]}. Give ${fix}.`);
      } else if (ids.length === 0 && list === 'people') {
        problems.push(`The escort “${name}” is not on the team.`);
      } else if (ids.length === 0) {
        problems.push(`This site has no ${ONE[list]} called “${name}”.`);
        if (!missing.has(list + looseKey(name))) missing.set(list + looseKey(name), { list, name });
      }
      return ids[0];
    }

    const asOneName = equipment.join(', ');
    const pieces = find.equipment(asOneName).length > 0 ? [asOneName] : equipment;
    const ids = {
      gate_id: idOf('gates', gate),
      equipment_ids: [...new Set(pieces.map((name) => idOf('equipment', name)))],
      feature_id: idOf('features', feature),
      escort_id: idOf('people', escort),
    };
    return problems.length > 0 ? { row, reason: problems.join(' ') } : { row, fields: { ...fields, ...ids } };
  }

  return { rows: rows.map(resolve), missing: [...missing.values()] };
}
