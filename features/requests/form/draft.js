import { inUnits } from './formValues';

const WHEN = ['date', 'start', 'end'];

/**
 * What to store of a form, or undefined if it is untouched. An edit stores only what was changed, so that
 * taking it up later undoes nothing that others have changed meanwhile.
 */
export function draftOf(values, defaults, { isEdit, units, origin }) {
  const changed = Object.keys(defaults).filter(
    (name) => JSON.stringify(values[name]) !== JSON.stringify(defaults[name]),
  );
  if (changed.length === 0) return undefined;
  const edited = WHEN.some((name) => changed.includes(name)) ? [...changed, ...WHEN] : changed;
  const kept = isEdit ? edited : Object.keys(defaults);
  return { values: Object.fromEntries(kept.map((name) => [name, values[name]])), units, origin };
}

export const withDraft = (defaults, draft, units) => ({ ...defaults, ...inUnits(draft.values, draft.units, units) });
