import { router } from 'expo-router';
import { useOutboxItems } from '@/store/outbox/useOutbox';
import { useProject } from '@/store/project';
import { useIsOnline } from '@/utils/connection';
import { countOf } from '@/utils/format';
import { LateConflicts } from './LateConflicts';
import { syncPath } from './paths';
import { Strip } from './Strip';

/** Under a section's header: says when there is no signal, and what became of writes that had to wait. */
export function SyncStrip() {
  const project = useProject();
  const online = useIsOnline();
  const refused = useOutboxItems((item) => item.state === 'refused').length;
  const waiting = useOutboxItems((item) => item.state === 'waiting').length;
  const openSync = () => router.push(syncPath(project));

  if (refused) {
    return (
      <Strip icon="alert-circle" tone="danger" text={`Not sent: ${countOf(refused, 'change')}`} onPress={openSync} />
    );
  }
  if (!online) {
    const text = waiting
      ? `Offline. ${countOf(waiting, 'change')} to send.`
      : 'Offline. You can still book and comment.';
    return <Strip icon="cloud-offline-outline" tone="textSoft" text={text} onPress={openSync} />;
  }
  return project && <LateConflicts />;
}
