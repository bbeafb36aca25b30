import { act, fireEvent, waitFor, within } from '@testing-library/react-native';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { BackHandler, Platform, StyleSheet } from 'react-native';
import { PointerType } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { todayAt } from '#rules/time';
import { SITE_ZONE, newSite } from '@/dev/stack/sites';
import { openApp, screen, tap, type } from '@/dev/testing/phone';
import { BlockFace } from '@/features/calendar/BlockFace';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: async () => {},
}));
jest.mock('@/features/calendar/BlockFace', () => {
  const actual = jest.requireActual('@/features/calendar/BlockFace');
  return { ...actual, BlockFace: jest.fn(actual.BlockFace) };
});

const date = '2031-06-10';
const at = (y) => ({ x: 90, y, pointerType: PointerType.TOUCH });

function longPress(from, to = from) {
  const { handlers } = getByGestureTestId('move');
  act(() => {
    handlers.onBegin(at(from));
    handlers.onStart(at(from));
    handlers.onUpdate(at(to));
    handlers.onEnd(at(to), true);
  });
}

test('each view shows a booking, a filter hides it and search finds it', async () => {
  const site = await newSite();
  await site.book({ date, title: 'Drywall', gate_id: site.gateA });
  await openApp(site.member, site.path(`calendar?date=${date}`));
  for (const view of ['Week', 'Month', 'List', 'Day']) {
    await tap(view, 'radio');
    await screen.findByRole('radio', { name: view, checked: true });
    await screen.findByLabelText(/^Drywall, /);
    expect(screen.getByLabelText('Tuesday, June 10, 1 delivery')).toBeOnTheScreen();
  }

  await tap('Filters');
  await tap('Concrete', 'checkbox');
  await tap('Show 0 bookings');
  await screen.findByText('1 hidden');

  await tap('Search');
  await type('Search bookings', 'dryw');
  expect(await screen.findByText('1 match')).toBeOnTheScreen();
});

test('a drag draws no other block again until the drop, and a tap on a slot opens the form there', async () => {
  const site = await newSite();
  await site.book({ date, title: 'Drywall', gate_id: site.gateA });
  await site.book({ date, title: 'Rebar', gate_id: site.gateA, start: '11:00', end: '12:00' });
  await openApp(site.member, site.path(`calendar?date=${date}`));
  await screen.findByLabelText(/^Rebar, /);

  // The grid opens with the first booking at its top, and an hour is 100 high.
  const { handlers } = getByGestureTestId('move');
  fireEvent(screen.getByLabelText('Hours'), 'layout', { nativeEvent: { layout: { width: 750, height: 1334 } } });
  BlockFace.mockClear();
  handlers.onBegin(at(60));
  handlers.onStart(at(60));
  handlers.onUpdate(at(160));
  await screen.findByText('Free');
  handlers.onUpdate(at(212));
  await screen.findByText('Conflict with #2 Rebar');
  expect([...new Set(BlockFace.mock.calls.map(([props]) => props.request.title))]).toEqual(['Drywall']);

  handlers.onEnd(at(212), true);
  await screen.findByLabelText(/^Drywall, Delivery, 10:30.*conflict$/);

  const slots = within(screen.getByLabelText('Gate B')).getByTestId('slots', { includeHiddenElements: true });
  fireEvent(slots, 'touchStart', { nativeEvent: { locationY: 1510 } });
  fireEvent.press(slots, { nativeEvent: { locationY: 2 } });
  await screen.findByLabelText(/^Start: 3:00\sPM/);
  expect(screen.getByLabelText('Gate: Gate B')).toBeOnTheScreen();
});

test('a finger that rests on an empty slot still scrolls the grid, and a slow tap still books', async () => {
  const site = await newSite();
  await site.book({ date, title: 'Drywall', gate_id: site.gateB });
  await openApp(site.member, site.path(`calendar?date=${date}`));
  await screen.findByLabelText(/^Drywall, /);

  // From 9:00 at the top, two hours back.
  longPress(30, 230);
  longPress(30);
  await screen.findByLabelText(/^Start: 7:00\sAM/);
  expect(screen.getByLabelText('Gate: Gate A')).toBeOnTheScreen();
});

test('a long press in the week moves a booking to another day, at the same time', async () => {
  const site = await newSite();
  await site.book({ date: '2027-06-13', title: 'Drywall' });
  await openApp(site.member, site.path('calendar?view=week&date=2027-06-13'));
  await screen.findByLabelText(/^Drywall, /);

  const { top, height } = StyleSheet.flatten(screen.getByLabelText(/^Tue, Jun 15/).props.style);
  longPress(height / 2, top + height / 2);
  await screen.findByText(/^Moved to .*9:00\s–\s10:00\sAM/);
  expect(await within(screen.getByLabelText(/^Tue, Jun 15/)).findByLabelText(/^Drywall, /)).toBeOnTheScreen();
});

test('a day that opens on a far lane has its names over their columns before any scroll', async () => {
  const site = await newSite();
  for (const name of ['Gate C', 'Gate D', 'Gate E', 'Gate F']) await site.add('gates', { name });
  await site.book({ date, title: 'Drywall', equipment_ids: [site.hoist] });
  await openApp(site.member, site.path(`calendar?date=${date}`));
  await screen.findByLabelText(/^Drywall, /);

  const { x } = screen.getByLabelText('Hours').findByProps({ horizontal: true }).props.contentOffset;
  expect(x).toBeGreaterThan(0);
  const names = screen.getByTestId('column-names', { includeHiddenElements: true });
  await waitFor(() => expect(names).toHaveStyle({ transform: [{ translateX: -x }] }));
});

test('the wall board keeps the screen awake and, once locked, swallows the back button and leaves by signing out', async () => {
  const site = await newSite();
  await site.book({ date: todayAt(SITE_ZONE), start: '23:00', end: '23:59' });
  const listening = jest.spyOn(BackHandler, 'addEventListener');
  await openApp(site.member, site.path('wall'));
  await screen.findByText('Gate A');
  expect(activateKeepAwakeAsync).toHaveBeenCalled();

  await tap('Lock the wall board');
  await tap('Lock');
  await screen.findByLabelText('Locked. Sign out to leave');
  if (Platform.OS === 'android') await waitFor(() => expect(listening.mock.lastCall[1]()).toBe(true));

  await tap('Locked. Sign out to leave');
  await tap('Sign out');
  expect(await screen.findByLabelText('Work e-mail')).toBeOnTheScreen();
});
