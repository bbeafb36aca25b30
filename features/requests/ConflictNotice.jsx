import { closesSite, isClosure, sharedResources } from '#rules/conflicts';
import { Banner } from '@/components/Banner';
import { formatClosureSpan } from '@/features/closures/closureWords';
import { useSite } from '@/features/setup/site';
import { useProject } from '@/store/project';
import { dotted, formatHours, listOf } from '@/utils/format';
import { nameOfRequest } from './requestWrites';

const MOST_NAMED = 4;

/** "Gate A is closed, and Crane 1 is already booked". */
function conflictHeadline(request, conflicts, site) {
  function clause(causes, state) {
    const names = [...new Set(causes.flatMap((cause) => sharedResources(request, cause)))].map(site.nameOf);
    return names.length > 0 && `${listOf(names)} ${names.length > 1 ? 'are' : 'is'} ${state}`;
  }
  const closures = conflicts.filter(isClosure);
  const others = conflicts.filter((conflict) => !isClosure(conflict));
  const closed = closures.some(closesSite) ? 'the site is closed' : clause(closures, 'closed');
  return [closed, clause(others, 'already booked')].filter(Boolean).join(', and ');
}

/** One conflict in a line: the other booking, or a closure's reason, and when. */
export const conflictLine = (conflict, zone) =>
  isClosure(conflict)
    ? dotted(`Closed: ${conflict.reason}`, formatClosureSpan(conflict, zone))
    : dotted(nameOfRequest(conflict), formatHours(conflict.starts_at, conflict.ends_at, zone), conflict.company);

/** Names what a request conflicts with, over its children, such as FreeSlots. It draws nothing without a conflict. */
export function ConflictNotice({ request, conflicts, ...banner }) {
  const zone = useProject().time_zone;
  const site = useSite();
  if (!conflicts?.length) return null;

  const lines = conflicts.slice(0, MOST_NAMED).map((conflict) => conflictLine(conflict, zone));
  if (conflicts.length > MOST_NAMED) lines.push(`and ${conflicts.length - MOST_NAMED} more`);

  const title = `Conflict: ${conflictHeadline(request, conflicts, site)}`;
  return <Banner kind="warning" title={title} text={lines.join('\n')} {...banner} />;
}
