import { holdsSlot } from '#rules/conflicts';

export const NO_FILTERS = {
  mine: false,
  types: [],
  statuses: [],
  gates: [],
  equipment: [],
  assignee: null,
  escort: null,
};

const isMine = (request, person) =>
  [request.created_by, request.assignee_id, request.escort_id].includes(person.user_id) ||
  request.equipment_ids.some((id) => person.operator_of.includes(id));

const TESTS = {
  mine: (request, _, person) => isMine(request, person),
  types: (request, types) => types.includes(request.type),
  statuses: (request, statuses) => statuses.includes(request.status),
  gates: (request, ids) => ids.includes(request.gate_id),
  equipment: (request, ids) => request.equipment_ids.some((id) => ids.includes(id)),
  assignee: (request, id) => request.assignee_id === id,
  escort: (request, id) => request.escort_id === id,
};

/** The names of the filters that are set. */
export const activeFilters = (filters) =>
  Object.keys(TESTS).filter((name) => (Array.isArray(filters[name]) ? filters[name].length > 0 : filters[name]));

/** Gives the test that a request must pass to be shown. Void and rejected ones pass only when their status is asked for. */
export function testOf(filters, person) {
  const active = activeFilters(filters);
  const anyStatus = active.includes('statuses');
  return (request) =>
    (anyStatus || holdsSlot(request)) && active.every((name) => TESTS[name](request, filters[name], person));
}
