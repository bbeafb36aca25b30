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

function wordsFor({ plan, trial_days_left }, owner) {
  const stillWorks = 'Everyone can still read it, and admins can run reports and export.';
  if (plan === 'expired') {
    return {
      toOwner: 'Read-only: your plan has ended',
      toOthers: `Read-only until ${owner} upgrades`,
      title: 'This project is read-only',
      text: `Its plan has ended, and only ${owner} can upgrade it. Nothing is lost. ${stillWorks}`,
    };
  }
  const left = `${countOf(trial_days_left, 'day')} of trial left`;
  return {
    toOwner: left,
    toOthers: `${left}. Ask ${owner}`,
    title: left,
    text: `After that this project is read-only until ${owner} upgrades. ${stillWorks}`,
  };
}

function Line({ project }) {
  const mine = project.owner_id === useUser().id;
  const { toOwner, toOthers, title, text } = wordsFor(
    project,
    useMember(project.owner_id)?.display_name ?? 'the owner',
  );
  const { box, tone, icon } = LOOKS[project.plan];
  return (
    <Touch
      aria-label={mine ? `${toOwner}. Upgrade` : toOthers}
      onPress={() => (mine ? router.push('/billing') : ask({ title, text, confirm: 'OK', cancel: null }))}
      className={`min-h-12 flex-row items-center gap-2 px-4 md:px-6 ${box}`}
    >
      <Icon name={icon} size={18} tone={tone} />
      <Text size="small" tone={tone} numberOfLines={1} className="flex-1">
        {mine ? toOwner : toOthers}
      </Text>
      {mine ? (
        <Text size="small" weight="bold" tone={tone}>
          Upgrade
        </Text>
      ) : (
        <Icon name="information-circle-outline" size={20} tone={tone} />
      )}
    </Touch>
  );
}

/** One line about the plan of the account that owns the open project: for admins as its trial ends, then for everyone. */
export function PlanBanner() {
  const project = useProject();
  const ending = project.plan === 'trial' && project.role === 'admin' && project.trial_days_left <= FIRST_WARNING_DAYS;
  return project.plan === 'expired' || (ending && !project.archived) ? <Line project={project} /> : <ArchivedBanner />;
}
