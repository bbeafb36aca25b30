import { useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { closeUnlessTyped } from '@/components/form/useLeaveGuard';
import { memberQuery } from '@/features/team/people';
import { CommentField, sendable } from './CommentField';
import { commentEdit } from './commentWrites';
import { draftOf } from './draft';
import { useQueue } from './useQueue';

export function EditCommentDialog({ request, comment, onClose }) {
  const queryClient = useQueryClient();
  const memberOf = (id) => queryClient.getQueryData(memberQuery(request.project_id, id).queryKey);
  const [first] = useState(() => draftOf(comment.body, memberOf));
  const [draft, setDraft] = useState(first);
  const queue = useQueue();
  const field = useRef(null);
  const changed = draft.text !== first.text;
  const ready = changed && sendable(draft);

  async function save() {
    if (ready && (await queue(commentEdit(request, comment, ready)))) onClose();
  }

  return (
    <Dialog
      title="Edit comment"
      onClose={closeUnlessTyped(changed, onClose)}
      footer={<Button main label="Save" disabled={!ready} onPress={save} />}
    >
      <CommentField
        ref={field}
        request={request}
        autoFocus
        label="Your comment"
        draft={draft}
        onChange={setDraft}
        onSend={save}
      />
    </Dialog>
  );
}
