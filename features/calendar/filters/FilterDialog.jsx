import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Dialog } from '@/components/Dialog';
import { PickerRow } from '@/components/form/PickerRow';
import { SwitchRow } from '@/components/form/SwitchRow';
import { Text } from '@/components/Text';
import { REQUEST_FIELD_ICONS, REQUEST_FIELD_LABELS, STATUS_LABELS, TYPE_LABELS, optionsOf } from '@/constants/labels';
import { labelOf, useSite } from '@/features/setup/site';
import { PersonRow } from '@/features/team/PeoplePicker';
import { countOf } from '@/utils/format';

function Choices({ title, hint, labels, value: chosen, onChange }) {
  const toggle = (value) =>
    onChange(chosen.includes(value) ? chosen.filter((other) => other !== value) : [...chosen, value]);
  return (
    <View role="group" aria-label={title} className="gap-2">
      <Text size="small" weight="semibold" tone="textSoft">
        {title}
        {hint && <Text size="small" tone="textHint">{` · ${hint}`}</Text>}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {optionsOf(labels).map(({ value, label }) => (
          <Chip key={value} label={label} chosen={chosen.includes(value)} onPress={() => toggle(value)} />
        ))}
      </View>
    </View>
  );
}

/** Each choice applies at once. `count` is how many bookings the calendar now shows, if that is known. */
export function FilterDialog({ filters, count, onClose }) {
  const site = useSite();
  const bound = (name) => ({ value: filters.values[name], onChange: (value) => filters.set(name, value) });
  const row = (field) => ({ icon: REQUEST_FIELD_ICONS[field], label: REQUEST_FIELD_LABELS[field], placeholder: 'Any' });
  const list = (name) => ({
    ...bound(name),
    multiple: true,
    options: site[name].map((item) => ({ value: item.id, label: labelOf(item) })),
    emptyText: 'An admin adds these in Site setup.',
  });

  const footer = (
    <View className="flex-row gap-2">
      <Button main label="Clear" look="soft" disabled={filters.chips.length === 0} onPress={filters.clear} />
      <Button
        main
        label={count === undefined ? 'Done' : `Show ${countOf(count, 'booking')}`}
        onPress={onClose}
        className="flex-1"
      />
    </View>
  );
  return (
    <Dialog title="Filters" onClose={onClose} footer={footer}>
      <Choices title="Type" labels={TYPE_LABELS} {...bound('types')} />
      <Choices title="Status" hint="void and rejected show when chosen" labels={STATUS_LABELS} {...bound('statuses')} />
      <View className="-mx-4 border-t border-line">
        <SwitchRow icon="star-outline" label="Mine" hint="As booker, assignee, escort or operator" {...bound('mine')} />
        <PickerRow {...row('gate_id')} {...list('gates')} />
        <PickerRow {...row('equipment_ids')} {...list('equipment')} />
        <PersonRow {...row('assignee_id')} none="Anyone" {...bound('assignee')} />
        <PersonRow {...row('escort_id')} none="Anyone" {...bound('escort')} />
      </View>
    </Dialog>
  );
}
