import { useIsFocused } from '@react-navigation/native';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { isReadOnly } from '#rules/project';
import { Button } from '@/components/Button';
import { toast } from '@/components/Prompts';
import { HeaderButton, HeaderIconButton, SectionScreen } from '@/components/shell/SectionScreen';
import { useLayout } from '@/components/useLayout';
import { FLOATING_SHADOW } from '@/constants/theme';
import { DaySheetDialog } from '@/features/daySheet/DaySheetDialog';
import { useSite } from '@/features/setup/site';
import { ProjectSwitch } from '@/features/shell/ProjectSwitch';
import { useProject } from '@/store/project';
import { useRemembered } from '@/store/useRemembered';
import { dotted } from '@/utils/format';
import { projectPath } from '@/utils/navigation';
import { useKeys } from '@/utils/useKeys';
import { useSteady } from '@/utils/useSteady';
import { itemsIn } from './board';
import { CalendarControls } from './CalendarControls';
import { BoardSummary, SiteTimeNote } from './CalendarNotes';
import { DayView } from './DayView';
import { DetailPanel } from './DetailPanel';
import { EmptyHint } from './EmptyHint';
import { FilterChips } from './filters/FilterChips';
import { FilterDialog } from './filters/FilterDialog';
import { useFilters } from './filters/useFilters';
import { ListView } from './ListView';
import { Measured } from './Measured';
import { JumpDialog } from './month/JumpDialog';
import { MonthView } from './month/MonthView';
import { usePreloadedMonth } from './month/useMonthLibrary';
import { OptionsDialog } from './OptionsDialog';
import { periodOf, stepNameOf, titleOf, weekOf } from './periods';
import { useBoard } from './useBoard';
import { useCalendarPlace } from './useCalendarPlace';
import { WeekView } from './week/WeekView';

const VIEWS = { day: DayView, week: WeekView, month: MonthView, list: ListView };
const FULL_TITLE_FROM = 390;

const within = (days, { first, last }) => days.filter(({ date }) => first <= date && date <= last);

/** The board, the `days` of it that the view shows, and the `week` of the date strip. */
function useShownDays({ view, date }, passes) {
  const { first, last } = periodOf(view, date);
  const week = weekOf(date);
  const read = view === 'month' ? [first, last] : [week.first, last > week.last ? last : week.last];
  const board = useBoard(...read, passes);
  const days = useMemo(() => within(board.days, { first, last }), [board.days, first, last]);
  return { board, days, week: within(board.days, week) };
}

const areKnown = (days) => days.every((day) => day.state === 'known');

function Floating({ side, children }) {
  return (
    // The rim keeps a charcoal button apart from the dark blocks that pass under it.
    <View
      className={`absolute bottom-4 overflow-hidden rounded-full border-2 border-card bg-card ${side}`}
      style={{ boxShadow: FLOATING_SHADOW }}
    >
      {children}
    </View>
  );
}

export function CalendarScreen() {
  const project = useProject();
  const site = useSite();
  const { wide, roomy } = useLayout();
  const brief = useWindowDimensions().width < FULL_TITLE_FROM;
  const focused = useIsFocused();
  const place = useCalendarPlace();
  const { view, date, today, onDate, onView, onStep } = place;
  const filters = useFilters();
  const { board, days, week } = useShownDays(place, filters.passes);
  const [inLanes, setInLanes] = useRemembered('calendarLanes', true);
  const [selectedId, setSelectedId] = useState(null);
  const [dialog, setDialog] = useState(null);
  usePreloadedMonth();

  const count = areKnown(days) ? itemsIn(days, 'spans').length : undefined;
  const hidden = itemsIn(days, 'hidden').length;
  const isBare = view !== 'month' && count === 0 && itemsIn(days, 'closed').length === 0;
  const sheetDays = view === 'week' ? days : within(days, periodOf('day', date));
  const go = (screen) => router.push(projectPath(project.id, screen));
  const onClose = () => setDialog(null);

  function book(params) {
    if (isReadOnly(project)) toast('This project is read-only, so nothing can be booked.');
    else go(`requests/new?${new URLSearchParams(params)}`);
  }
  function openSheet() {
    if (areKnown(sheetDays)) setDialog('sheet');
    else toast('The sheet needs days that are not on this device yet.');
  }
  function showLanes(wanted) {
    setInLanes(wanted);
    onView('day');
  }
  const onOpen = useSteady(({ id }) => (roomy ? setSelectedId(id) : go(`requests/${id}`)));
  const onSlot = useSteady((column, start) =>
    book({
      date: column.date,
      ...(start && { start }),
      ...(site.itemOf(column.id)?.active && { [column.kind]: column.id }),
    }),
  );

  const tools = {
    book: { label: 'Book', icon: 'add', disabled: isReadOnly(project), onPress: () => book({ date }) },
    today: { label: 'Today', onPress: () => onDate(today) },
    search: { label: 'Search', icon: 'search', onPress: () => go('search') },
    filters: { label: 'Filters', icon: 'options-outline', onPress: () => setDialog('filters') },
    jump: { label: 'Go to a date', icon: 'calendar-outline', onPress: () => setDialog('jump') },
    sheet: { label: view === 'week' ? 'Week sheet' : 'Day sheet', icon: 'print-outline', onPress: openSheet },
    wall: { label: 'Wall board', icon: 'tv-outline', onPress: () => go('wall') },
  };
  const keys = {
    ...Object.fromEntries(Object.keys(VIEWS).map((name) => [name[0], () => onView(name)])),
    arrowleft: () => onStep(-1),
    arrowright: () => onStep(1),
    escape: () => setSelectedId(null),
    t: tools.today.onPress,
    g: tools.jump.onPress,
    f: tools.filters.onPress,
    b: tools.book.onPress,
  };
  useKeys(focused ? keys : {});

  const actions = wide ? (
    <>
      <HeaderIconButton label={`Previous ${stepNameOf(view)}`} icon="chevron-back" onPress={keys.arrowleft} />
      <Button look="soft" {...tools.today} />
      <HeaderIconButton
        label={`Next ${stepNameOf(view)}`}
        icon="chevron-forward"
        onPress={keys.arrowright}
        className="mr-2"
      />
      <HeaderIconButton {...tools.filters} />
      {roomy && <HeaderIconButton {...tools.sheet} />}
      {roomy && <HeaderIconButton {...tools.wall} />}
      <HeaderButton {...tools.book} />
    </>
  ) : (
    <>
      <HeaderIconButton {...tools.search} />
      <HeaderIconButton {...tools.filters} />
    </>
  );
  const Shown = VIEWS[view];

  return (
    <SectionScreen
      title={titleOf(view, date, { brief })}
      subtitle={<BoardSummary count={brief ? undefined : count} />}
      above={<ProjectSwitch small />}
      actions={actions}
    >
      <View className="flex-1 flex-row">
        <View className="flex-1">
          <CalendarControls {...place} week={week} onJump={tools.jump.onPress} onOptions={() => setDialog('options')} />
          <FilterChips filters={filters} hidden={hidden} />
          <SiteTimeNote date={date} />
          <Measured>
            {(size) => (
              <>
                <Shown
                  {...place}
                  {...{ board, days, size, inLanes, selectedId, onOpen, onSlot }}
                  filters={filters.values}
                />
                {isBare && <EmptyHint view={view} filtered={hidden > 0} />}
              </>
            )}
          </Measured>
        </View>
        {roomy && selectedId && (
          <DetailPanel requestId={selectedId} onExpand={() => go(`requests/${selectedId}`)} onClose={keys.escape} />
        )}
      </View>
      {!wide && date !== today && (
        <Floating side="left-4">
          <Button main look="soft" {...tools.today} />
        </Floating>
      )}
      {!wide && (
        <Floating side="right-4">
          <Button main look={view === 'month' ? 'brand' : 'strong'} {...tools.book} className="min-w-28" />
        </Floating>
      )}

      {dialog === 'filters' && <FilterDialog filters={filters} count={count} onClose={onClose} />}
      {dialog === 'jump' && <JumpDialog date={date} today={today} onDate={onDate} onClose={onClose} />}
      {dialog === 'options' && (
        <OptionsDialog
          tools={[tools.jump, tools.sheet, tools.wall]}
          inLanes={inLanes}
          onLanes={showLanes}
          onClose={onClose}
        />
      )}
      {dialog === 'sheet' && (
        <DaySheetDialog
          first={sheetDays[0].date}
          last={sheetDays.at(-1).date}
          requests={itemsIn(sheetDays, 'spans')}
          closures={itemsIn(sheetDays, 'closed')}
          filterWords={dotted(...filters.chips.map((chip) => chip.label))}
          onClose={onClose}
        />
      )}
    </SectionScreen>
  );
}
