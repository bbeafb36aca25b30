import { formerValues } from '#rules/request';
import { isInWorkHours } from '#rules/span';
import { minutesBetween } from '#rules/time';
import { Banner } from '@/components/Banner';
import { useMember } from '@/features/team/people';
import { useProject } from '@/store/project';
import { formatMinutes } from '@/utils/format';
import { CancelAsk } from '../CancelAsk';
import { DeskCard } from '../DeskCard';
import { isUrgent } from '../marks';
import { ConflictLine } from '../review/ConflictLine';
import { WasNow } from '../review/WasNow';
import { needsReview } from '../useDesk';

const PAST = { label: 'Already past', icon: 'alarm', tone: 'danger', fill: 'dangerTint' };
const REVIEW = { approve: { label: 'Review', icon: 'eye-outline' } };

function urgencyOf(request, now) {
  if (request.status !== 'pending' || !isUrgent(request, now)) return null;
  const minutes = Math.ceil(minutesBetween(now, request.starts_at));
  if (minutes <= 0) return PAST;
  const wait = formatMinutes(minutes < 60 ? minutes : minutes - (minutes % 60));
  return { label: `In ${wait}`, icon: 'alarm-outline', tone: 'brandText', fill: 'brandTint' };
}

/** What has changed since the admin started looking or, failing that, since the request was last decided. */
function Changes({ request, former, lastDecision }) {
  if (former) return <WasNow title="Changed while you had this open" request={request} former={former} />;
  if (!lastDecision) return null;
  const { status, reason, values } = lastDecision;
  const title = status === 'rejected' ? `Resubmitted after “${reason}”` : 'Changed since it was approved';
  return <WasNow title={title} request={request} former={formerValues(values, request)} />;
}

export function QueueCard({ entry, former, now, ...card }) {
  const { request, conflicts } = entry;
  const project = useProject();
  const from = useMember(request.company ? null : request.created_by)?.display_name;
  const mark = urgencyOf(request, now);
  if (request.cancel_asked_at || request.status !== 'pending') {
    return (
      <DeskCard {...card} mark={mark} from={from} actions={request.cancel_asked_at ? ['drop_cancel', 'void'] : []}>
        <CancelAsk request={request} />
      </DeskCard>
    );
  }

  const review = { conflicts, former };
  return (
    <DeskCard
      {...card}
      mark={mark}
      from={from}
      actions={['reject', 'approve']}
      review={review}
      looks={needsReview(review) ? REVIEW : undefined}
    >
      <Changes request={request} former={former} lastDecision={entry.last_decision} />
      <ConflictLine request={request} conflicts={conflicts} count={entry.conflict_count} />
      {!isInWorkHours(request, project) && <Banner icon="moon-outline" text="Outside work hours" />}
    </DeskCard>
  );
}
