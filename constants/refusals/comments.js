export const COMMENTS_REFUSALS = {
  no_thread: 'The booking that this belongs to is not on the board.',
  comment_gone: 'That comment has been deleted.',
  not_author: 'Only the person who wrote a comment can change it.',
  comment_settled: 'A comment can be edited or deleted only in its first 15 minutes.',
  photos_full: ({ most }) => `A booking holds ${most} photos at most. Delete one to make room.`,
  not_uploader: 'Only an admin or the person who added a photo can delete it.',
  upload_incomplete: 'The photo did not arrive whole. Send it again.',
  photo_refused: 'This photo is too large, or is not a JPEG picture.',
  photo_lost: 'This photo is no longer on this device. Add it again.',
};
