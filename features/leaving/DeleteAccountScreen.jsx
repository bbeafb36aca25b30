import { View } from 'react-native';
import { Banner, FailureBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconDisc } from '@/components/Fact';
import { Loaded } from '@/components/Loaded';
import { ask } from '@/components/Prompts';
import { Page } from '@/components/shell/Page';
import { TaskScreen } from '@/components/shell/TaskScreen';
import { Text } from '@/components/Text';
import { usePlan } from '@/features/billing/queries';
import { useProjects } from '@/features/projects/queries';
import { useOutboxItems } from '@/store/outbox/useOutbox';
import { useUser } from '@/store/UserScope';
import { countOf } from '@/utils/format';
import { OwnedProject } from './OwnedProject';
import { useDeleteAccount } from './queries';

const CONSEQUENCES = {
  'person-remove-outline':
    'Your name, e-mail address and phone number are removed. You leave every project, on every device.',
  'albums-outline': 'Your bookings, comments and photos stay in the record of each site, under "Former member".',
  'card-outline': 'A subscription does not end with the account. Cancel it in the App Store or Google Play.',
};

export function DeleteAccountScreen() {
  const user = useUser();
  const projects = useProjects();
  const subscribed = usePlan().data?.subscribed;
  const unsent = useOutboxItems((item) => item.state !== 'sent').length;
  const deleting = useDeleteAccount();
  const owned = projects.data?.filter((project) => project.owner_id === user.id);

  async function confirm() {
    const text = `This deletes the account of ${user.email} for good. It cannot be undone.`;
    if (await ask({ title: 'Delete your account?', text, confirm: 'Delete for good', danger: true })) deleting.mutate();
  }

  const footer = owned && (
    <>
      <FailureBanner error={deleting.error} />
      <Button
        main
        look="danger"
        label="Delete my account"
        disabled={owned.length > 0}
        busy={deleting.isPending}
        onPress={confirm}
      />
    </>
  );
  return (
    <TaskScreen title="Delete account" backTo="/profile" footer={footer}>
      <Loaded query={projects}>
        {() => (
          <Page>
            <Card title="What happens">
              {Object.entries(CONSEQUENCES).map(([icon, text]) => (
                <View key={icon} className="flex-row items-center gap-3">
                  <IconDisc icon={icon} />
                  <Text size="small" className="flex-1">
                    {text}
                  </Text>
                </View>
              ))}
            </Card>
            {subscribed && (
              <Banner
                kind="warning"
                title="You have a store subscription"
                text="The store goes on charging you until you cancel it there."
              />
            )}
            {unsent > 0 && (
              <Banner
                kind="warning"
                title={`${countOf(unsent, 'change')} not sent yet`}
                text="Unsent work on this device is deleted with the account."
              />
            )}
            {owned.length > 0 && (
              <View className="px-1 pt-2">
                <Text role="heading" aria-level={2} size="heading" weight="semibold">
                  You own {countOf(owned.length, 'project')}
                </Text>
                <Text size="small" tone="textSoft">
                  First hand {owned.length > 1 ? 'each' : 'it'} to one of its admins, or delete it.
                </Text>
              </View>
            )}
            {owned.map((project) => (
              <OwnedProject key={project.id} project={project} />
            ))}
          </Page>
        )}
      </Loaded>
    </TaskScreen>
  );
}
