import { usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { push } from '@/gateways/push';
import { useOutboxItems } from '@/store/outbox/useOutbox';
import { personKey } from '@/store/queries';
import { useRemembered } from '@/store/useRemembered';
import { useUserScope } from '@/store/UserScope';
import { holdPushToken } from './pushToken';
import { linkSchema, useOpenNotice } from './useOpenNotice';
import { usePushPermission } from './usePushPermission';

/** Someone who has just sent their first booking wants its answer, so that is when the system asks. */
function useAskAfterFirstBooking() {
  const { permission, turnOn } = usePushPermission();
  const [asked, setAsked] = useRemembered('askedForPush', false);
  const booked = useOutboxItems((item) => item.kind === 'create_request').length > 0;
  useEffect(() => {
    if (!booked || asked || permission !== 'askable') return;
    setAsked(true);
    turnOn();
  }, [booked, asked, setAsked, permission, turnOn]);
}

/** Holds the device's token for the signed-in person, and answers the pushes that come and those that are tapped. */
export function PushHandling() {
  const { user, queryClient, feed } = useUserScope();
  const [tapped, setTapped] = useState(null);
  const openNotice = useOpenNotice();
  // The first route only redirects, and would replace a screen that was opened before it had.
  const hasStarted = usePathname() !== '/';

  useAskAfterFirstBooking();
  useEffect(() => holdPushToken(user.id), [user.id]);

  useEffect(() => {
    function catchUp(data) {
      const link = linkSchema.safeParse(data).data;
      queryClient.invalidateQueries({ queryKey: personKey() });
      // A project that was never opened here has nothing to refresh. A failure is left to its next poll.
      if (link && feed.lastSynced(link.project_id)) feed.sync(link.project_id).catch(() => {});
      return link;
    }
    const stops = [push.onReceive(catchUp), push.onTap((data) => setTapped(catchUp(data)))];
    return () => stops.forEach((stop) => stop());
  }, [queryClient, feed]);

  useEffect(() => {
    if (!tapped || !hasStarted) return;
    setTapped(null);
    openNotice(tapped);
  }, [tapped, hasStarted, openNotice]);

  return null;
}
