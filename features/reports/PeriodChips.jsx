import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { rangeSchema } from '#rules/report';
import { todayAt } from '#rules/time';
import { Button, IconButton } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { DateRow } from '@/components/form/DateRow';
import { Field } from '@/components/form/Field';
import { useProject } from '@/store/project';
import { ChipRow } from './ChipRow';
import { PERIODS, isWhole, monthOf } from './periods';
import { usePeriod } from './queries';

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

export function PeriodChips() {
  const { period, setPeriod } = usePeriod();
  const [choosing, setChoosing] = useState(false);
  return (
    <View className="flex-row gap-2">
      <IconButton
        label="Choose dates"
        icon="calendar-outline"
        look={typeof period === 'string' ? 'tint' : 'strong'}
        onPress={() => setChoosing(true)}
      />
      <ChipRow label="Period" choices={PERIODS} value={period} onChange={setPeriod} />
      {choosing && <DatesDialog onClose={() => setChoosing(false)} />}
    </View>
  );
}
