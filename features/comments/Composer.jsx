import { useImperativeHandle, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { ON_THE_BOARD } from '#rules/actions';
import { IconButton } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { useRemembered } from '@/store/useRemembered';
import { useUserScope } from '@/store/UserScope';
import { Quote } from './CommentBody';
import { CommentField, sendable } from './CommentField';
import { newComment } from './commentWrites';
import { EMPTY_DRAFT } from './draft';
import { useQueue } from './useQueue';

const PHRASES = ['On my way', 'Running 15 min late', 'At the gate'];
const DOUBLE_TAP_MS = 1000;

/** The foot of a thread. Its `ref` has `replyTo(quote)`. What is typed stays on the device until it is sent. */
export function Composer({ ref, request, onAddPhotos, onSent }) {
  const { remembered } = useUserScope();
  const draftKey = `draft.${request.id}`;
  const [draft, remember] = useRemembered(draftKey, EMPTY_DRAFT);
  const setDraft = (next) => remember(next.text || next.quote ? next : undefined);
  const queue = useQueue();
  const field = useRef(null);
  const lastSend = useRef({ at: 0 });
  const ready = sendable(draft);

  useImperativeHandle(ref, () => ({
    replyTo(quote) {
      setDraft({ ...draft, quote });
      field.current?.focus();
    },
  }));

  async function send(comment) {
    const last = lastSend.current;
    if (!comment || (last.body === comment.body && Date.now() - last.at < DOUBLE_TAP_MS)) return;
    lastSend.current = { body: comment.body, at: Infinity };
    const saved = await queue(newComment(request, comment));
    lastSend.current = { body: comment.body, at: Date.now() };
    if (!saved) return;
    // Whatever was typed while it was being saved starts the next comment.
    const { text, people } = remembered.get(draftKey) ?? EMPTY_DRAFT;
    setDraft({ people, text: text.startsWith(draft.text) ? text.slice(draft.text.length) : text });
    onSent();
  }

  return (
    <>
      {draft.quote && (
        <View className="flex-row items-center gap-2">
          <Quote quote={draft.quote} className="flex-1" />
          <IconButton label="Stop replying" icon="close" onPress={() => setDraft({ ...draft, quote: undefined })} />
        </View>
      )}
      {!draft.text && ON_THE_BOARD.includes(request.status) && (
        <View className="-mx-3">
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="always"
            contentContainerClassName="gap-2 px-3"
          >
            {PHRASES.map((body) => (
              <Chip key={body} label={body} onPress={() => send({ body, quote: draft.quote })} />
            ))}
          </ScrollView>
        </View>
      )}
      <CommentField
        ref={field}
        request={request}
        label="Comment"
        placeholder="Comment, or @ someone"
        draft={draft}
        onChange={setDraft}
        onSend={() => send(ready)}
        before={<IconButton label="Add photos" icon="camera-outline" onPress={onAddPhotos} />}
        after={
          <IconButton label="Send comment" icon="arrow-up" look="brand" disabled={!ready} onPress={() => send(ready)} />
        }
      />
    </>
  );
}
