import { ask } from '@/components/Prompts';
import { ScreenChrome } from '@/components/shell/ScreenChrome';
import { useProject } from '@/store/project';
import { goBack, projectPath } from '@/utils/navigation';
import { leaveFullScreen } from './fullScreen';
import { useWallLock } from './useWallLock';
import { WallBoard } from './WallBoard';

const LOCK_QUESTION = {
  title: 'Lock the wall board?',
  text: 'This device will show nothing else, even after a restart. The only way out is to sign out, so nobody can use your login.',
  confirm: 'Lock',
};

export function WallScreen() {
  const { id } = useProject();
  const [, lockTo] = useWallLock();

  async function lock() {
    if (await ask(LOCK_QUESTION)) lockTo(id);
  }
  function leave() {
    leaveFullScreen();
    goBack(projectPath(id));
  }

  return (
    <>
      <ScreenChrome title="Wall board" />
      <WallBoard
        controls={[
          { label: 'Lock the wall board', icon: 'lock-open-outline', onPress: lock },
          { label: 'Leave the wall board', icon: 'close', onPress: leave },
        ]}
      />
    </>
  );
}
