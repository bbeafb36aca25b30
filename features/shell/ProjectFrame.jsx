import { useSegments } from 'expo-router';
import { View } from 'react-native';
import { ScreenStack } from '@/components/shell/ScreenStack';
import { BesideSidebar, SectionNotices } from '@/components/shell/SectionScreen';
import { useLayout } from '@/components/useLayout';
import { PlanBanner } from '@/features/billing/PlanBanner';
import { SyncStrip } from '@/features/sync/SyncStrip';
import { LockedWall } from '@/features/wall/LockedWall';
import { useWallLock } from '@/features/wall/useWallLock';
import { Sidebar } from './Sidebar';
import { TopBar } from './TopBar';

const NOTICES = (
  <>
    <PlanBanner />
    <SyncStrip />
  </>
);

/** A project's screens, inside the sidebar and the top bar where there is room for them. The wall board has neither. */
export function ProjectFrame() {
  const onWall = useSegments().at(-1) === 'wall';
  const { wide } = useLayout();
  const framed = wide && !onWall;
  const [lockedId] = useWallLock();
  if (lockedId) return <LockedWall />;
  return (
    <BesideSidebar value={wide}>
      <View className="flex-1 flex-row">
        {framed && <Sidebar />}
        <View className="flex-1">
          {framed && <TopBar />}
          <SectionNotices value={NOTICES}>
            <ScreenStack />
          </SectionNotices>
        </View>
      </View>
    </BesideSidebar>
  );
}
