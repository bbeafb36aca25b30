import { useEffect } from 'react';
import { AppFrame } from '@/components/shell/AppFrame';
import { ScreenStack } from '@/components/shell/ScreenStack';
import { AccountGate } from '@/features/account/AccountGate';
import { MissingSettingsScreen } from '@/features/account/MissingSettingsScreen';
import { SignInScreen } from '@/features/account/SignInScreen';
import { PushHandling } from '@/features/notices/PushHandling';
import { useSession, watchSession } from '@/store/session';
import { UserScope } from '@/store/UserScope';
import { missingSettings } from '@/utils/settings';

// Sign-in is drawn in the navigator's place rather than routed to, so that the link which opened the app survives it.
function SignInGuard() {
  const user = useSession((state) => state.user);
  useEffect(watchSession, []);

  if (user === undefined) return null;
  if (user === null) return <SignInScreen />;
  return (
    <UserScope key={user.id} user={user}>
      <AccountGate>
        <ScreenStack />
        <PushHandling />
      </AccountGate>
    </UserScope>
  );
}

export function RootLayout() {
  return <AppFrame>{missingSettings.length ? <MissingSettingsScreen /> : <SignInGuard />}</AppFrame>;
}
