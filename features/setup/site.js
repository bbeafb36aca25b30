import { createContext, useContext } from 'react';

export const SiteContext = createContext(null);

/** The open project's `gates`, `equipment` and `features`, retired ones included, with `itemOf(id)` and `nameOf(id)`. */
export const useSite = () => useContext(SiteContext);

export const labelOf = (item) => [item.code, item.name, !item.active && '(retired)'].filter(Boolean).join(' ');

export function describeSite(lists) {
  const byId = new Map(Object.values(lists).flatMap((list) => list.map((item) => [item.id, item])));
  return { ...lists, itemOf: (id) => byId.get(id), nameOf: (id) => (byId.has(id) ? labelOf(byId.get(id)) : '') };
}

/** A list as a picker's options: what is in service, and any retired item that is chosen already. */
export function choicesFrom(list, chosenIds = []) {
  return list
    .filter((item) => item.active || chosenIds.includes(item.id))
    .map((item) => ({ value: item.id, label: labelOf(item) }));
}

export const cranesOf = (site) => site.equipment.filter((item) => item.active && item.kind === 'crane');
