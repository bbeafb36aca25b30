import { resourcesOf } from '#rules/conflicts';
import { DAY_MINUTES, minutesOf, toSite } from '#rules/time';

export const NO_LANE = 'none';

/** Shorter bookings are drawn this long, so that they can be read and tapped. */
export const SHORTEST_DRAWN_MINUTES = 30;

/** A lane for each gate and piece of equipment, and for whatever else these requests need to be seen. */
export function lanesFor(site, requests) {
  const inUse = new Set(requests.flatMap(laneIdsOf));
  const lanes = [...site.gates, ...site.equipment]
    .filter((item) => item.active || inUse.has(item.id))
    .map((item) => ({ id: item.id, name: site.nameOf(item.id) }));
  return inUse.has(NO_LANE) || lanes.length === 0 ? [...lanes, { id: NO_LANE, name: 'No gate or equipment' }] : lanes;
}

export const laneIdsOf = (request) => (resourcesOf(request).length ? resourcesOf(request) : [NO_LANE]);

/** The part of a request that falls on a site day, in minutes on that day's clock. */
export function minutesOn(request, date, zone) {
  const [start, end] = [toSite(request.starts_at, zone), toSite(request.ends_at, zone)];
  const from = Math.min(start.date < date ? 0 : start.minutes, DAY_MINUTES - SHORTEST_DRAWN_MINUTES);
  return { from, to: Math.max(end.date > date ? DAY_MINUTES : end.minutes, from + SHORTEST_DRAWN_MINUTES) };
}

/** Puts overlapping spans side by side: each gets a `column`, out of its cluster's `columns`. */
export function sideBySide(spans) {
  const placed = [];
  let cluster = [];
  let columnEnds = [];
  const closeCluster = () => {
    placed.push(...cluster.map((span) => ({ ...span, columns: columnEnds.length })));
    cluster = [];
    columnEnds = [];
  };

  for (const span of [...spans].sort((a, b) => a.from - b.from || b.to - a.to)) {
    if (columnEnds.every((end) => end <= span.from)) closeCluster();
    const free = columnEnds.findIndex((end) => end <= span.from);
    const column = free < 0 ? columnEnds.length : free;
    columnEnds[column] = span.to;
    cluster.push({ ...span, column });
  }
  closeCluster();
  return placed;
}

/** The stretches of a day outside the work hours, which may be a night shift. */
export function offHoursOf(project) {
  const [start, end] = [minutesOf(project.work_start), minutesOf(project.work_end)];
  if (end < start) return [{ from: end, to: start }];
  return [
    { from: 0, to: start },
    { from: end, to: DAY_MINUTES },
  ];
}
