import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { FailureBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconDisc } from '@/components/Fact';
import { ask, toast } from '@/components/Prompts';
import { Text } from '@/components/Text';
import { REQUEST_FIELD_ICONS } from '@/constants/labels';
import { useSite } from '@/features/setup/site';
import { useMemberName } from '@/features/team/people';
import { useProject } from '@/store/project';
import { dotted } from '@/utils/format';
import { formatClosureSpan, whatIsClosed } from './closureWords';
import { useReopenClosure } from './queries';
import { RequestsHit } from './RequestsHit';

const ENDINGS = {
  now: { label: 'Reopen now', text: 'The closure ends now, and no longer counts as a conflict.', done: 'Reopened.' },
  coming: { label: 'Call it off', text: 'It has not begun, so it is taken off the calendar.', done: 'Called off.' },
};

function iconOf(closure) {
  if (closure.gate_id) return REQUEST_FIELD_ICONS.gate_id;
  return closure.equipment_id ? REQUEST_FIELD_ICONS.equipment_ids : 'business-outline';
}

/** `phase` is 'now', 'coming' or 'past'. */
export function ClosureCard({ closure, phase, mayReopen }) {
  const zone = useProject().time_zone;
  const what = whatIsClosed(closure, useSite());
  const closer = useMemberName(closure.created_by);
  const reopening = useReopenClosure();
  const ending = ENDINGS[phase];

  async function reopen() {
    const question = { title: dotted(what, closure.reason), text: ending.text, confirm: ending.label };
    if (!(await ask({ ...question, cancel: 'Keep it closed' }))) return;
    // Not onSuccess, which is dropped once the card has left the list. A failure shows on the card.
    reopening.mutateAsync(closure.id).then(
      () => toast(ending.done),
      () => {},
    );
  }

  return (
    <Card>
      <View className="flex-row gap-3">
        <IconDisc icon={iconOf(closure)} size={48} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text role="heading" aria-level={3} size="heading" weight="bold" className="shrink grow">
              {what}
            </Text>
            {phase === 'now' && <Badge label="Closed" icon="remove-circle" tone="danger" fill="dangerTint" />}
            {closure.reopened && <Badge label="Reopened early" />}
          </View>
          <Text selectable>{closure.reason}</Text>
          <Text size="small" weight="semibold" tone="textSoft">
            {formatClosureSpan(closure, zone)}
          </Text>
          <Text size="small" tone="textHint">
            {`Set by ${closer}`}
          </Text>
        </View>
      </View>
      {ending && <RequestsHit closure={closure} />}
      <FailureBanner error={reopening.error} />
      {ending && mayReopen && <Button look="soft" label={ending.label} busy={reopening.isPending} onPress={reopen} />}
    </Card>
  );
}
