import { router } from 'expo-router';
import { View } from 'react-native';
import { isReadOnly } from '#rules/project';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { toast } from '@/components/Prompts';
import { sentenceFor } from '@/constants/refusals';
import { useProjects } from '@/features/projects/queries';
import { metNewerCopy } from '@/store/outbox/dependencies';
import { versionsPath } from './paths';
import { useSendAgain } from './queries';
import { useDiscard } from './useDiscard';
import { namesWhatIsGone } from './withoutWhatIsGone';

function whyNotSent({ failure }, project) {
  const isLifted = ['plan_expired', 'archived'].includes(failure.key) && project && !isReadOnly(project);
  return isLifted ? 'The project was read-only then. It is open again, so this can be sent.' : sentenceFor(failure);
}

/** A write that the server refused: why, and the ways on. */
export function NotSent({ item, title = `Not sent. ${item.summary}` }) {
  const discard = useDiscard();
  const sending = useSendAgain();
  const project = useProjects().data?.find(({ id }) => id === item.projectId);
  return (
    <Banner kind="danger" title={title} text={whyNotSent(item, project)}>
      <View className="flex-row gap-2">
        <Button label="Discard" look="card" onPress={() => discard(item)} className="grow" />
        {metNewerCopy(item) ? (
          <Button label="Compare" onPress={() => router.push(versionsPath(item))} className="grow" />
        ) : (
          <Button
            label={namesWhatIsGone(item) ? 'Send without' : 'Retry'}
            busy={sending.isPending}
            onPress={() => sending.mutate(item, { onError: (error) => toast(sentenceFor(error)) })}
            className="shrink grow"
          />
        )}
      </View>
    </Banner>
  );
}
