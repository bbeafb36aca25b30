import { router } from 'expo-router';
import { Icon } from '@/components/Icon';
import { ask } from '@/components/Prompts';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { ArchivedBanner } from '@/features/setup/ArchivedBanner';
import { useMember } from '@/features/team/people';
import { useProject } from '@/store/project';
import { useUser } from '@/store/UserScope';
import { countOf } from '@/utils/format';

const FIRST_WARNING_DAYS = 7;

const LOOKS = {
  trial: { box: 'bg-brandTint', tone: 'brandText', icon: 'hourglass-outline' },
  expired: { box: 'bg-dangerTint', tone: 'danger', icon: 'lock-closed' },
};

function Line({ plan, text, action, onPress }) {
  const { box, tone, icon } = LOOKS[plan];
  return (
    <Touch
      aria-label={`${text}. ${action}`}
      onPress={onPress}
      className={`min-h-12 flex-row items-center gap-2 px-4 md:px-6 ${box}`}
    >
      <Icon name={icon} size={18} tone={tone} />
      <Text size="small" tone={tone} numberOfLines={1} className="flex-1">
        {text}
      </Text>
      <Text size="small" weight="bold" tone={tone}>
        {action}
      </Text>
    </Touch>
  );
}

function WhoCanUpgrade({ ownerId }) {
  const owner = useMember(ownerId)?.display_name ?? 'the owner';
  const explain = () =>
    ask({
      title: 'This project is read-only',
      text: `Its plan has ended, and only ${owner} can upgrade it. Nothing is lost: everyone can still read it, and admins can run reports and export.`,
      confirm: 'OK',
      cancel: null,
    });
  return <Line plan="expired" text={`Read-only until ${owner} upgrades`} action="Why?" onPress={explain} />;
}

/** One line about the open project's plan: for its owner as the trial ends, and for everyone once it has ended. */
export function PlanBanner() {
  const { plan, owner_id, archived, trial_days_left } = useProject();
  const mine = owner_id === useUser().id;
  const upgrade = { plan, action: 'Upgrade', onPress: () => router.push('/billing') };

  if (plan === 'expired')
    return mine ? <Line text="Read-only: your plan ended" {...upgrade} /> : <WhoCanUpgrade ownerId={owner_id} />;
  if (archived) return <ArchivedBanner />;
  const ending = mine && plan === 'trial' && trial_days_left <= FIRST_WARNING_DAYS;
  return ending ? <Line text={`${countOf(trial_days_left, 'day')} of trial left`} {...upgrade} /> : null;
}
