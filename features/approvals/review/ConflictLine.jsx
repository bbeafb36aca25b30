import { isClosure, sharedResources } from '#rules/conflicts';
import { minutesBetween } from '#rules/time';
import { Banner } from '@/components/Banner';
import { numberOf } from '@/features/requests/requestWrites';
import { useSite } from '@/features/setup/site';
import { countOf, formatMinutes, listOf } from '@/utils/format';
import { overlapOf } from './timeline';

/** "Gate A is closed". */
export const closedWords = (closure, site) =>
  `${site.nameOf(closure.gate_id ?? closure.equipment_id) || 'The site'} is closed`;

function wordsFor(conflict, request, site) {
  if (isClosure(conflict)) return `${closedWords(conflict, site)}: ${conflict.reason}`;
  const shared = listOf(sharedResources(request, conflict).map(site.nameOf));
  const { starts_at, ends_at } = overlapOf(request, conflict);
  return `Overlaps ${numberOf(conflict) || conflict.title} on ${shared} by ${formatMinutes(minutesBetween(starts_at, ends_at))}`;
}

/** A request's first conflict in one line, and how many more there are of its `count`. */
export function ConflictLine({ request, conflicts, count = conflicts.length, title }) {
  const site = useSite();
  if (count === 0) return null;
  const first = wordsFor(conflicts.find(isClosure) ?? conflicts[0], request, site);
  return (
    <Banner
      kind="warning"
      title={title}
      text={count > 1 ? `${first}, and ${countOf(count - 1, 'more conflict')}` : first}
    />
  );
}
