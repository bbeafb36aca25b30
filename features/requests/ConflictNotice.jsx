import { sharedResources } from '#rules/conflicts';
import { Banner } from '@/components/Banner';
import { useSite } from '@/features/setup/site';
import { useProject } from '@/store/project';
import { dotted, formatHours, listOf } from '@/utils/format';
import { nameOfRequest } from './requestWrites';

const MOST_NAMED = 4;

/** Names what a request conflicts with. It draws nothing without a conflict. */
export function ConflictNotice({ request, conflicts, ...banner }) {
  const zone = useProject().time_zone;
  const site = useSite();
  if (!conflicts?.length) return null;

  const taken = [...new Set(conflicts.flatMap((other) => sharedResources(request, other)))].map(site.nameOf);
  const lines = conflicts
    .slice(0, MOST_NAMED)
    .map((other) => dotted(nameOfRequest(other), other.company, formatHours(other.starts_at, other.ends_at, zone)));
  if (conflicts.length > MOST_NAMED) lines.push(`and ${conflicts.length - MOST_NAMED} more`);

  const title = `Conflict: ${listOf(taken)} ${taken.length > 1 ? 'are' : 'is'} already booked`;
  return <Banner kind="warning" title={title} text={lines.join('\n')} {...banner} />;
}
