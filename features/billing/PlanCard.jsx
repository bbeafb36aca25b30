import { View } from 'react-native';
import { TRIAL_DAYS, TRIAL_PROJECTS } from '#rules/project';
import { toSite } from '#rules/time';
import { Fact } from '@/components/Fact';
import { Text } from '@/components/Text';
import { ThemeScope } from '@/components/theme';
import { Mark } from '@/components/Wordmark';
import { countOf, deviceZone, formatDate } from '@/utils/format';

// A plan belongs to a person and not to a site, so its dates are the device's.
const dayOf = (instant) => formatDate(toSite(instant, deviceZone()).date);

function describe({ plan, trial_restarted, trial_days_left, trial_ends_at, paid_until, from_store, projects }) {
  if (plan === 'paid') {
    const until = paid_until ? `Paid until ${dayOf(paid_until)}.` : 'It has no end date.';
    const renewal = from_store ? ' It renews, and is cancelled, in the store where you bought it.' : '';
    return { name: 'Paid plan', headline: 'Unlimited projects', text: until + renewal, used: `${projects} in use` };
  }
  const trial = { name: 'Free trial', used: `${projects} of ${TRIAL_PROJECTS} used` };
  if (!trial_restarted && projects === 0) {
    const text = "They start when you create your first project. Working on other people's sites is always free.";
    return { ...trial, headline: `${TRIAL_DAYS} days free`, text };
  }
  if (plan === 'trial') {
    const text = `It ends on ${dayOf(trial_ends_at)}. No card is needed until you upgrade.`;
    return { ...trial, headline: `${countOf(trial_days_left, 'day')} left`, text, daysLeft: trial_days_left };
  }
  const text = 'Your projects are read-only until you upgrade. Nothing is lost, and reports and export still work.';
  return { name: 'No plan', headline: 'Your plan has ended', text, used: `${projects} read-only` };
}

export function PlanCard({ plan }) {
  const { name, headline, text, used, daysLeft } = describe(plan);
  return (
    <ThemeScope scheme="dark" className="gap-3 rounded-xl border border-line bg-card p-5">
      <View className="flex-row items-center gap-2">
        <Mark size={24} />
        <Text weight="semibold" tone="brandText">
          {name}
        </Text>
      </View>
      <Text role="heading" aria-level={2} size="display" weight="bold">
        {headline}
      </Text>
      {daysLeft !== undefined && (
        <View aria-hidden className="flex-row gap-1">
          {Array.from({ length: TRIAL_DAYS }, (_, day) => (
            <View key={day} className={`h-2 flex-1 rounded-full ${day < daysLeft ? 'bg-brand' : 'bg-line'}`} />
          ))}
        </View>
      )}
      <Text size="small" tone="textSoft">
        {text}
      </Text>
      <View className="flex-row flex-wrap gap-3 border-t border-line pt-4">
        <Fact icon="business-outline" label="Projects" value={used} className="grow basis-48" />
        <Fact icon="people-outline" label="On every plan" value="Unlimited people" className="grow basis-48" />
      </View>
    </ThemeScope>
  );
}
