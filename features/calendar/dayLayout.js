import { resourcesOf } from '#rules/conflicts';
import { DAY_MINUTES, minutesOf } from '#rules/time';

const NO_LANE = 'none';

/** Shorter bookings are drawn this long, so that they can be read and tapped. */
export const SHORTEST_DRAWN_MINUTES = 30;

/** The gate or equipment that a closure closes, or nothing when it is the whole site. */
export const closedIdOf = (closure) => closure.gate_id ?? closure.equipment_id;

/**
 * A day in lanes: one for each gate and piece of equipment in service, or only for those `chosen`,
 * and one for whatever else its requests need to be seen.
 */
export function lanesOf(day, site, chosen = []) {
  const lane = (kind, id, name) => [id, { id, kind, name, spans: [] }];
  const lanes = new Map([
    ...site.gates.map(({ id }) => lane('gate', id, site.nameOf(id))),
    ...site.equipment.map(({ id }) => lane('equipment', id, site.nameOf(id))),
    lane(NO_LANE, NO_LANE, 'No gate or equipment'),
  ]);
  for (const span of day.spans) {
    // A request can reach this device just before the new gate that it names.
    const ids = resourcesOf(span.request).filter((id) => lanes.has(id));
    for (const id of ids.length ? ids : [NO_LANE]) lanes.get(id).spans.push(span);
  }

  const isOffered = (id) => (chosen.length ? chosen.includes(id) : site.itemOf(id)?.active);
  const shown = [...lanes.values()].filter(({ id, spans }) => spans.length > 0 || isOffered(id));
  return (shown.length ? shown : [lanes.get(NO_LANE)]).map((each) => ({
    ...each,
    closed: day.closed.filter(({ closure }) => (closedIdOf(closure) ?? each.id) === each.id),
  }));
}

/** Gathers spans that overlap into clusters, and gives each span the first `track` of its cluster that is free. */
export function clustersOf(spans, shortest = SHORTEST_DRAWN_MINUTES, end = DAY_MINUTES) {
  const drawn = spans.map((span) => {
    const from = Math.min(span.from, end - shortest);
    return { ...span, from, to: Math.max(span.to, from + shortest), track: 0 };
  });

  const clusters = [];
  let trackEnds = [];
  for (const span of drawn.sort((a, b) => a.from - b.from || b.to - a.to)) {
    if (trackEnds.every((to) => to <= span.from)) {
      clusters.push({ spans: [], tracks: 0 });
      trackEnds = [];
    }
    const free = trackEnds.findIndex((to) => to <= span.from);
    span.track = free < 0 ? trackEnds.length : free;
    trackEnds[span.track] = span.to;
    clusters.at(-1).spans.push(span);
    clusters.at(-1).tracks = trackEnds.length;
  }
  return clusters;
}

export const mostTracksOf = (clusters) => Math.max(1, ...clusters.map((cluster) => cluster.tracks));

/** The stretches of a day outside the work hours, which may be a night shift. */
export function offHoursOf(project) {
  const [start, end] = [minutesOf(project.work_start), minutesOf(project.work_end)];
  if (end < start) return [{ from: end, to: start }];
  return [
    { from: 0, to: start },
    { from: end, to: DAY_MINUTES },
  ];
}
