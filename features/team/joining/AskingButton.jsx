import { router } from 'expo-router';
import { Button } from '@/components/Button';
import { useProject } from '@/store/project';
import { countOf } from '@/utils/format';
import { projectPath } from '@/utils/navigation';
import { useAskingCount } from '../useAskingCount';

/** Leads an admin to those who wait to be let in. It draws nothing when nobody does. */
export function AskingButton() {
  const project = useProject();
  const asking = useAskingCount();
  if (asking === 0) return null;
  return (
    <Button
      label={`${countOf(asking, 'person asks', 'people ask')} to join`}
      icon="hand-left-outline"
      look="tint"
      onPress={() => router.push(projectPath(project.id, 'join-requests'))}
    />
  );
}
