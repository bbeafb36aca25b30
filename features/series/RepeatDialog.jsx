import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { DateRow } from '@/components/form/DateRow';
import { closeUnlessTyped } from '@/components/form/useLeaveGuard';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { SiteTimeNote } from '@/features/requests/form/SiteTimeNote';
import { countOf, formatShortDate } from '@/utils/format';
import { PlannedDate } from './PlannedDate';
import { WEEK, isClashing, longWeekday, shortWeekday, tallyWords } from './repeatWords';

const toggled = (list, item) => (list.includes(item) ? list.filter((other) => other !== item) : [...list, item]);

// Narrower than a Chip, so that the week fits on one line.
function Weekday({ day, chosen, onPress }) {
  return (
    <Touch
      role="checkbox"
      aria-checked={chosen}
      aria-label={longWeekday(day)}
      onPress={onPress}
      className={`min-h-12 min-w-12 grow items-center justify-center rounded-md px-1 ${chosen ? 'bg-strong' : 'bg-fill'}`}
    >
      <Text size="small" weight="semibold" tone={chosen ? 'onStrong' : 'text'}>
        {shortWeekday(day)}
      </Text>
    </Touch>
  );
}

/** Chooses a repeat's weekdays and its end, over a preview of the `plan` that they make. */
export function RepeatDialog({ repeat, plan, onChange, onDone, onRemove, onClose }) {
  const [opened] = useState(repeat);
  const change = (changes) => onChange({ ...repeat, ...changes });
  const clashing = plan.dates.filter(isClashing).map((planned) => planned.date);

  return (
    <Dialog
      tall
      title="Repeat"
      onClose={closeUnlessTyped(repeat !== opened, onClose)}
      footer={
        <View className="flex-row gap-2">
          {onRemove && <Button main look="soft" label="Do not repeat" onPress={onRemove} className="flex-1" />}
          <Button main label="Set repeat" disabled={Boolean(plan.problem)} onPress={onDone} className="flex-1" />
        </View>
      }
    >
      <ScrollView>
        <View
          role="group"
          aria-label="Weekdays"
          className="flex-row flex-wrap gap-1 border-b border-line px-3 pb-3 pt-1"
        >
          {WEEK.map((day) => (
            <Weekday
              key={day}
              day={day}
              chosen={repeat.weekdays.includes(day)}
              onPress={() => change({ weekdays: toggled(repeat.weekdays, day) })}
            />
          ))}
        </View>
        <DateRow label="Until" value={repeat.until} onChange={(until) => change({ until })} />
        <SiteTimeNote date={repeat.until} />
        {plan.problem && (
          <Banner kind="danger" text={plan.problem} className="mx-4 mt-3">
            {plan.latestUntil && (
              <Button
                look="card"
                label={`End on ${formatShortDate(plan.latestUntil)}`}
                onPress={() => change({ until: plan.latestUntil })}
              />
            )}
          </Banner>
        )}
        {plan.dates.length > 0 && (
          <View className="min-h-16 flex-row flex-wrap items-center gap-2 border-b border-line px-4 py-2">
            <Text role="heading" aria-level={3} weight="bold" className="shrink grow">
              {tallyWords(plan.dates)}
            </Text>
            {clashing.length > 0 && (
              <Button
                look="tint"
                label={`Skip ${countOf(clashing.length, 'conflict')}`}
                onPress={() => change({ skipped: [...repeat.skipped, ...clashing] })}
              />
            )}
          </View>
        )}
        {plan.dates.map((planned) => (
          <PlannedDate
            key={planned.date}
            planned={planned}
            onPress={() => change({ skipped: toggled(repeat.skipped, planned.date) })}
          />
        ))}
      </ScrollView>
    </Dialog>
  );
}
