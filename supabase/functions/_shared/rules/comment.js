import { requiredText } from './text.js';
import { MINUTE } from './time.js';

export const LONGEST_COMMENT = 2000;
export const CHANGEABLE_MS = 15 * MINUTE;

/** A comment holds a mention by id, so that it follows a change of name. */
export const mentionOf = (userId) => `@[${userId}]`;
export const MENTION = /@\[([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\]/g;

export const commentSchema = requiredText(LONGEST_COMMENT, 'Write something first.');

/** `chosen` is what the person has set, if anything. Otherwise those involved in a request follow it. */
export const isFollowing = (request, userId, chosen) =>
  chosen ?? [request.created_by, request.assignee_id, request.escort_id].includes(userId);
