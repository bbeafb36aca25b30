import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { ScrollView, View } from 'react-native';
import { rangeSchema } from '#rules/report';
import { todayAt } from '#rules/time';
import { Button, IconButton } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Dialog } from '@/components/Dialog';
import { DateRow } from '@/components/form/DateRow';
import { Field } from '@/components/form/Field';
import { useProject } from '@/store/project';
import { PERIODS, isWhole, monthOf } from './periods';
import { usePeriod } from './queries';

// Enough of the chip before the chosen one stays in view to show that the row scrolls.
const LEAD_IN = 104;

const resolver = zodResolver(rangeSchema);

function DatesDialog({ onClose }) {
  const { range, setPeriod } = usePeriod();
  const today = todayAt(useProject().time_zone);
  const form = useForm({ resolver, defaultValues: isWhole(range) ? monthOf(today) : range });
  const submit = form.handleSubmit((chosen) => {
    setPeriod(chosen);
    onClose();
  });
  return (
    <Dialog title="Choose dates" onClose={onClose} footer={<Button main label="Show report" onPress={submit} />}>
      <View className="-mx-4">
        <Field as={DateRow} form={form} name="first" label="First day" />
        <Field as={DateRow} form={form} name="last" label="Last day" />
      </View>
    </Dialog>
  );
}

function Presets({ value, onChange }) {
  const scroller = useRef(null);
  const [places, setPlaces] = useState({});
  const place = places[value];
  useEffect(() => {
    if (place !== undefined) scroller.current?.scrollTo({ x: Math.max(place - LEAD_IN, 0), animated: false });
  }, [place]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="radiogroup"
      aria-label="Period"
      showsHorizontalScrollIndicator={false}
      className="grow-0 border-r border-line"
      contentContainerClassName="gap-2 px-3 py-2 md:pl-6"
    >
      {Object.entries(PERIODS).map(([name, { label }]) => (
        <Chip
          key={name}
          role="radio"
          label={label}
          chosen={name === value}
          onPress={() => onChange(name)}
          onLayout={({ nativeEvent: { layout } }) => setPlaces((known) => ({ ...known, [name]: layout.x }))}
        />
      ))}
    </ScrollView>
  );
}

export function PeriodChips() {
  const { preset, setPeriod } = usePeriod();
  const [choosing, setChoosing] = useState(false);
  return (
    <View className="flex-row items-center gap-3 border-b border-line bg-card pr-3">
      <Presets value={preset} onChange={setPeriod} />
      <IconButton
        label="Choose dates"
        icon="calendar-outline"
        look={preset ? 'tint' : 'strong'}
        onPress={() => setChoosing(true)}
      />
      {choosing && <DatesDialog onClose={() => setChoosing(false)} />}
    </View>
  );
}
