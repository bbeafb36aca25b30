import { router } from 'expo-router';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { toast } from '@/components/Prompts';
import { sentenceFor } from '@/constants/refusals';
import { metNewerCopy } from '@/store/outbox/dependencies';
import { versionsPath } from './paths';
import { useSendAgain } from './queries';
import { useDiscard } from './useDiscard';
import { namesWhatIsGone } from './withoutWhatIsGone';

/** A write that the server refused: why, and the ways on. */
export function NotSent({ item, title = `Not sent. ${item.summary}`, className }) {
  const discard = useDiscard();
  const sending = useSendAgain();
  return (
    <Banner kind="danger" title={title} text={sentenceFor(item.failure)} className={className}>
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
