import { ask } from '@/components/Prompts';
import { useSignOut } from '@/features/account/useSignOut';
import { useSession } from '@/store/session';
import { leaveFullScreen } from './fullScreen';
import { useWallLock } from './useWallLock';
import { WallBoard } from './WallBoard';

const LEAVE_QUESTION = {
  title: 'Sign out to leave?',
  text: 'The wall board is locked. Leaving it signs this device out, and showing it again takes a new sign-in code.',
  confirm: 'Sign out',
  cancel: 'Keep showing',
  danger: true,
};

/** The one way out of a locked board. The lock goes only once the session has. */
export function useLeaveLockedWall() {
  const signOut = useSignOut();
  const [, lockTo] = useWallLock();
  return async () => {
    if (!(await ask(LEAVE_QUESTION))) return;
    await signOut();
    if (useSession.getState().user) return;
    lockTo(undefined);
    leaveFullScreen();
  };
}

export function LockedWall() {
  const leave = useLeaveLockedWall();
  return <WallBoard controls={[{ label: 'Locked. Sign out to leave', icon: 'lock-closed', onPress: leave }]} />;
}
