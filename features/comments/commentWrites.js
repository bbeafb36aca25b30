// The writes to a thread, as the outbox takes them.
import { nameOfRequest } from '../requests/requestWrites.js';

export function threadWrite(request, kind, what, args, more) {
  const summary = `${what} ${nameOfRequest(request)}`;
  return { kind, projectId: request.project_id, requestId: request.id, summary, args, ...more };
}

/** `text` is the body with names for its mentions, and `quote` the comment that it answers. */
export const newComment = (request, { body, text = body, quote }) =>
  threadWrite(request, 'add_comment', 'Comment on', { body, reply_to: quote?.id }, { text, quote });

export const commentEdit = (request, comment, { body, text }) =>
  threadWrite(request, 'edit_comment', 'Edit of a comment on', { comment_id: comment.id, body }, { text });

export const commentDeletion = (request, comment) =>
  threadWrite(request, 'delete_comment', 'Deleting a comment on', { comment_id: comment.id });

export const acknowledgement = (request, comment, acknowledged) =>
  threadWrite(request, 'acknowledge_comment', '“Got it” on', { comment_id: comment.id, acknowledged });

export const followChoice = (request, following) =>
  threadWrite(request, 'follow_request', following ? 'Following' : 'Muting', { following });
