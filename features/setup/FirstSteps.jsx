import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { isReadOnly } from '#rules/project';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { useProject } from '@/store/project';
import { projectPath } from '@/utils/navigation';
import { ListItemDialog } from './ListItemDialog';
import { useSetupProgress } from './queries';
import { useSite } from './site';

function Step({ number, label, text, done, isNext, onPress }) {
  const waiting = isNext ? 'bg-brand' : 'bg-fill';
  return (
    <Touch
      aria-label={done ? `${label}, done` : label}
      onPress={onPress}
      className={`-mx-2 min-h-14 flex-row items-center gap-3 rounded-md p-2 ${isNext ? 'bg-brandTint' : 'bg-card'}`}
    >
      <View className={`h-9 w-9 items-center justify-center rounded-full ${done ? 'bg-successTint' : waiting}`}>
        {done ? (
          <Icon name="checkmark" size={20} tone="success" />
        ) : (
          <Text weight="bold" tone={isNext ? 'onBrand' : 'textSoft'} allowFontScaling={false}>
            {number}
          </Text>
        )}
      </View>
      <View className="flex-1">
        <Text weight="semibold">{label}</Text>
        <Text size="small" tone="textSoft" numberOfLines={3}>
          {text}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} tone="textHint" />
    </Touch>
  );
}

/** Leads a new project's admin to a first booking, and goes away after it. */
export function FirstSteps() {
  const project = useProject();
  const site = useSite();
  const progress = useSetupProgress().data;
  const [adding, setAdding] = useState(null);
  if (!progress || progress.booked || isReadOnly(project)) return null;

  function addTo(list) {
    const names = site[list].map((item) => item.name);
    const done = names.length > 0;
    return { done, ...(done && { text: `${names.join(', ')}. Tap to add more.` }), onPress: () => setAdding(list) };
  }
  const open = (screen) => () => router.push(projectPath(project.id, screen));
  const steps = [
    { label: 'Add a gate', text: 'Where trucks come in', ...addTo('gates') },
    { label: 'Add equipment', text: 'Cranes, hoists, forklifts and pumps', ...addTo('equipment') },
    { label: 'Add a feature of work', text: 'Optional: to file bookings under', optional: true, ...addTo('features') },
    {
      label: 'Invite your team',
      text: 'Every trade, at no extra cost',
      done: progress.invited,
      onPress: open('invite'),
    },
    { label: 'Book the first slot', text: 'A delivery, a pick or a pour', onPress: open('requests/new') },
  ];
  const next = steps.find((step) => !step.done && !step.optional);

  return (
    <Card title="Get your board ready">
      <View className="gap-1">
        {steps.map((step, index) => (
          <Step key={step.label} number={index + 1} isNext={step === next} {...step} />
        ))}
      </View>
      {adding && <ListItemDialog list={adding} onClose={() => setAdding(null)} />}
    </Card>
  );
}
