import { fireEvent, waitFor, within } from '@testing-library/react-native';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { BackHandler, Platform } from 'react-native';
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
  const at = (y) => ({ x: 90, y, pointerType: PointerType.TOUCH });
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

  const lane = screen.getByLabelText('Gate B');
  fireEvent.press(within(lane).getByTestId('slots', { includeHiddenElements: true }), {
    nativeEvent: { locationY: 1510 },
  });
  await screen.findByLabelText(/^Start: 3:00\sPM/);
  expect(screen.getByLabelText('Gate: Gate B')).toBeOnTheScreen();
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
