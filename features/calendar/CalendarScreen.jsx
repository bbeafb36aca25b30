import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { holdsSlot } from '#rules/conflicts';
import { isReadOnly } from '#rules/project';
import { addDays, isDate, isTime, minutesOf, toSite, todayAt } from '#rules/time';
import { Button, IconButton } from '@/components/Button';
import { Loaded } from '@/components/Loaded';
import { HeaderButton, SectionScreen } from '@/components/shell/SectionScreen';
import { Text } from '@/components/Text';
import { useLayout } from '@/components/useLayout';
import { FLOATING_SHADOW } from '@/constants/theme';
import { useRequestsOn } from '@/features/requests/queries';
import { ProjectSwitch } from '@/features/shell/ProjectSwitch';
import { useProject } from '@/store/project';
import { countOf, formatDate } from '@/utils/format';
import { projectPath } from '@/utils/navigation';
import { useNow } from '@/utils/useNow';
import { DayGrid } from './DayGrid';

/** The address may name the `date` to show, and the time to open `at`. */
export function CalendarScreen() {
  const params = useLocalSearchParams();
  const project = useProject();
  const { wide } = useLayout();
  const today = todayAt(project.time_zone, useNow());
  const date = isDate(params.date) ? params.date : today;
  const day = useRequestsOn(date);
  const shown = day.data?.filter(holdsSlot);

  const [openedAt] = useState(() => toSite(Date.now(), project.time_zone).minutes);
  const workStart = minutesOf(project.work_start);
  const isWorking = date === today && openedAt < minutesOf(project.work_end);
  const usualTop = isWorking ? Math.max(workStart, openedAt - 120) : workStart;

  const show = (wanted) => router.setParams({ date: wanted, at: undefined });
  const open = (screen) => router.push(projectPath(project.id, `requests/${screen}`));
  const book = { label: 'Book', icon: 'add', disabled: isReadOnly(project), onPress: () => open(`new?date=${date}`) };

  return (
    <SectionScreen
      title={formatDate(date)}
      above={<ProjectSwitch small />}
      actions={wide && <HeaderButton {...book} />}
    >
      <View className="flex-row items-center gap-2 bg-card px-3 py-2">
        <IconButton label="Previous day" icon="chevron-back" onPress={() => show(addDays(date, -1))} />
        <IconButton label="Next day" icon="chevron-forward" onPress={() => show(addDays(date, 1))} />
        <Text size="small" tone="textSoft" className="flex-1 pl-1">
          {shown && (shown.length ? countOf(shown.length, 'booking') : 'Nothing booked')}
        </Text>
        <Button label="Today" look="soft" onPress={() => show(undefined)} />
      </View>
      <Loaded query={day}>
        {() => (
          <DayGrid
            date={date}
            requests={shown}
            topMinutes={isTime(params.at) ? minutesOf(params.at) - 60 : usualTop}
            onOpen={({ id }) => open(id)}
          />
        )}
      </Loaded>
      {!wide && (
        <View className="absolute bottom-4 right-4 overflow-hidden rounded-full" style={{ boxShadow: FLOATING_SHADOW }}>
          <Button main {...book} className="min-w-28" />
        </View>
      )}
    </SectionScreen>
  );
}
