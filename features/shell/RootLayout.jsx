import { useEffect } from 'react';
import { AppFrame } from '@/components/shell/AppFrame';
import { ScreenStack } from '@/components/shell/ScreenStack';
import { SectionNotices } from '@/components/shell/SectionScreen';
import { AccountGate } from '@/features/account/AccountGate';
import { MissingSettingsScreen } from '@/features/account/MissingSettingsScreen';
import { SignInScreen } from '@/features/account/SignInScreen';
import { PushHandling } from '@/features/notices/PushHandling';
import { releaseFormerHolders } from '@/features/notices/pushToken';
import { SyncStrip } from '@/features/sync/SyncStrip';
import { WallGuard } from '@/features/wall/WallGuard';
import { useSession, watchSession } from '@/store/session';
import { UserScope } from '@/store/UserScope';
import { keepAppOnDevice } from '@/utils/keepAppOnDevice';
import { missingSettings } from '@/utils/settings';

const NOTICES = <SyncStrip />;

// Sign-in is drawn in the navigator's place rather than routed to, so that the link which opened the app survives it.
function SignInGuard() {
  const user = useSession((state) => state.user);
  useEffect(watchSession, []);
  useEffect(releaseFormerHolders, []);

  if (user === undefined) return null;
  if (user === null) return <SignInScreen />;
  return (
    <UserScope key={user.id} user={user}>
      <AccountGate>
        <WallGuard>
          <SectionNotices value={NOTICES}>
            <ScreenStack />
          </SectionNotices>
          <PushHandling />
        </WallGuard>
      </AccountGate>
    </UserScope>
  );
}

export function RootLayout() {
  useEffect(keepAppOnDevice, []);
  return <AppFrame>{missingSettings.length ? <MissingSettingsScreen /> : <SignInGuard />}</AppFrame>;
}
