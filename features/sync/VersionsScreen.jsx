import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import { FailureBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Page } from '@/components/shell/Page';
import { TaskScreen } from '@/components/shell/TaskScreen';
import { Text } from '@/components/Text';
import { REQUEST_FIELD_LABELS, STATUS_LABELS } from '@/constants/labels';
import { FieldValue, MemberName } from '@/features/requests/FieldValue';
import { useRequest } from '@/features/requests/queries';
import { nameOfRequest } from '@/features/requests/requestWrites';
import { newerOf } from '@/features/requests/withQueued';
import { dependentsOf, metNewerCopy } from '@/store/outbox/dependencies';
import { useOutbox, useOutboxItems } from '@/store/outbox/useOutbox';
import { useProject } from '@/store/project';
import { formatMoment } from '@/utils/format';
import { goBack, projectPath } from '@/utils/navigation';
import { useLastChanges } from './queries';
import { differencesOf, keepMine } from './versions';

const TITLE = 'Keep which version?';

function Side({ name, field, value, changed, children }) {
  return (
    <View className={`flex-1 gap-0.5 rounded-md p-3 ${changed ? 'bg-brandTint' : 'bg-page'}`}>
      <Text size="caption" weight="semibold" tone="textSoft">
        {name}
      </Text>
      <Text weight={changed ? 'semibold' : 'regular'} selectable>
        {field === 'status' ? STATUS_LABELS[value] : <FieldValue field={field} value={value} />}
      </Text>
      {children && (
        <Text size="caption" tone="textSoft">
          {children}
        </Text>
      )}
    </View>
  );
}

function Difference({ field, theirs, mine, byThem, byMe, change }) {
  const zone = useProject().time_zone;
  const label = REQUEST_FIELD_LABELS[field] ?? 'Status';
  return (
    <View role="group" aria-label={label} className="gap-1.5">
      <Text size="small" weight="semibold">
        {label}
      </Text>
      <View className="flex-row gap-2">
        <Side name="Theirs" field={field} value={theirs} changed={byThem}>
          {byThem && change && (
            <>
              <MemberName id={change.actor_id} />, {formatMoment(change.at, zone)}
            </>
          )}
        </Side>
        <Side name="Mine" field={field} value={mine} changed={byMe}>
          {byMe ? 'You, on this device' : field !== 'status' && 'You left this, so theirs stays'}
        </Side>
      </View>
    </View>
  );
}

function Versions({ edits }) {
  const [first] = edits;
  const outbox = useOutbox();
  const newer = newerOf(useRequest(first.requestId).data, first.failure.details.request);
  const changes = useLastChanges(newer).data;
  const backTo = projectPath(first.projectId, `requests/${first.requestId}`);
  const choosing = useMutation({
    mutationFn: (mine) => (mine ? keepMine(outbox, edits, newer) : outbox.discard(first.id)),
    onSuccess: () => goBack(backTo),
  });
  const choice = (mine) => ({
    main: true,
    disabled: choosing.isPending,
    onPress: () => choosing.mutate(mine),
    className: 'flex-1',
  });

  return (
    <TaskScreen
      title={TITLE}
      backTo={backTo}
      footer={
        <>
          <FailureBanner error={choosing.error} />
          <View className="flex-row gap-2">
            <Button label="Keep theirs" look="soft" {...choice(false)} />
            <Button label="Keep mine" {...choice(true)} />
          </View>
        </>
      }
    >
      <Page>
        <Card title={nameOfRequest(newer)}>
          <Text tone="textSoft">
            It was changed before your edit got through. Keeping yours writes only the fields that you changed.
          </Text>
          {differencesOf(edits, newer).map((difference) => (
            <Difference key={difference.field} {...difference} change={changes?.[difference.field]} />
          ))}
        </Card>
      </Page>
    </TaskScreen>
  );
}

export function VersionsScreen() {
  const { writeId } = useLocalSearchParams();
  const { id } = useProject();
  const items = useOutboxItems((item) => item.projectId === id);
  const first = items.find((item) => item.id === writeId && metNewerCopy(item));
  if (first) return <Versions edits={[first, ...dependentsOf(first, items)]} />;
  return (
    <TaskScreen title={TITLE} backTo={projectPath(id)}>
      <EmptyState
        icon="checkmark-circle-outline"
        title="This is settled"
        text="There is no edit left to choose about."
      />
    </TaskScreen>
  );
}
