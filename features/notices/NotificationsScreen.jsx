import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';
import { isTime } from '#rules/time';
import { WaitingBadge } from '@/components/Badge';
import { FailureBanner } from '@/components/Banner';
import { RowGroup } from '@/components/Card';
import { SwitchRow } from '@/components/form/SwitchRow';
import { TimeRow } from '@/components/form/TimeRow';
import { Loaded } from '@/components/Loaded';
import { Segmented } from '@/components/Segmented';
import { Page } from '@/components/shell/Page';
import { TaskScreen } from '@/components/shell/TaskScreen';
import { Text } from '@/components/Text';
import { useSite } from '@/features/setup/site';
import { NotSent } from '@/features/sync/NotSent';
import { useProject } from '@/store/project';
import { useIsOnline } from '@/utils/connection';
import { listOf, zoneCity } from '@/utils/format';
import { projectPath } from '@/utils/navigation';
import { PermissionBanner } from './PermissionBanner';
import { usePreferences } from './usePreferences';

const REALTIME = [
  {
    value: 'mine',
    label: 'Mine',
    hint: 'Moves, arrivals and comments on bookings that you made, escort, are assigned or follow.',
  },
  { value: 'all', label: 'All', hint: 'Every new booking, move, arrival and comment on this site.' },
  { value: 'none', label: 'None', hint: 'No moves, arrivals, comments or mentions on your lock screen.' },
];

function DigestTime({ saved, onSave }) {
  const zone = useProject().time_zone;
  // A time passes through being empty while it is typed, and the saved one follows a moment behind.
  const [typed, setTyped] = useState();
  function change(time) {
    setTyped(time);
    if (isTime(time)) onSave(time, () => setTyped((latest) => (latest === time ? undefined : latest)));
  }
  return (
    <TimeRow
      label="Send at"
      value={typed ?? saved}
      onChange={change}
      hint={`Site time, in ${zoneCity(zone)}.`}
      error={typed === '' && 'Choose a time. Until then the last one stands.'}
    />
  );
}

function Choices({ preferences, save }) {
  const project = useProject();
  const operated = project.operator_of.map(useSite().nameOf);
  const switchFor = (name) => ({ value: preferences[name], onChange: (value) => save({ [name]: value }) });
  return (
    <>
      <RowGroup title="Real-time updates">
        <View className="gap-3 p-4">
          <Segmented label="Real-time updates" options={REALTIME} {...switchFor('realtime')} />
          <Text size="small" tone="textHint">
            {REALTIME.find(({ value }) => value === preferences.realtime).hint}
          </Text>
        </View>
      </RowGroup>
      <RowGroup title="Decisions and equipment">
        <SwitchRow
          icon="checkmark-circle-outline"
          label="Approvals and rejections"
          hint={
            project.role === 'admin'
              ? 'Decisions, what needs your approval, and who asks to join.'
              : 'When a booking is approved or rejected.'
          }
          {...switchFor('decisions')}
        />
        <SwitchRow
          icon="construct-outline"
          label="Operator notices"
          hint={
            operated.length
              ? `When a booking on ${listOf(operated)} is approved, moved or voided, and an hour before it.`
              : 'These start when an admin names you as an operator.'
          }
          {...switchFor('operator')}
        />
      </RowGroup>
      <RowGroup title="Tomorrow's schedule">
        <SwitchRow
          icon="today-outline"
          label="Daily digest"
          hint="The next day's approved bookings, if there are any."
          {...switchFor('daily_digest')}
        />
        {preferences.daily_digest && (
          <DigestTime
            saved={preferences.digest_time}
            onSave={(time, onSettled) => save({ digest_time: time }, { onSettled })}
          />
        )}
      </RowGroup>
    </>
  );
}

export function NotificationsScreen() {
  const project = useProject();
  const online = useIsOnline();
  const { query, waiting, refused, save } = usePreferences();
  const saving = useMutation({ mutationFn: save });
  return (
    <TaskScreen title="Notifications" backTo={projectPath(project.id, 'inbox')}>
      <Loaded query={query}>
        {(preferences) => (
          <Page>
            <PermissionBanner />
            <FailureBanner error={saving.error} />
            {refused.map((item) => (
              <NotSent key={item.id} item={item} />
            ))}
            <View className="gap-1 px-1 pt-1">
              <View className="min-h-7 flex-row items-center gap-2">
                <Text size="heading" weight="bold" numberOfLines={2} className="flex-1">
                  {project.name}
                </Text>
                {waiting && !online && <WaitingBadge />}
              </View>
              <Text size="small" tone="textSoft">
                Choose what this project sends to your lock screen. What concerns you always reaches your Inbox.
              </Text>
            </View>
            <Choices preferences={preferences} save={saving.mutate} />
          </Page>
        )}
      </Loaded>
    </TaskScreen>
  );
}
