import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CHANGEABLE_MS } from '#rules/comment';
import { isReadOnly } from '#rules/project';
import { msOf } from '#rules/time';
import { Button } from '@/components/Button';
import { Loaded, Skeleton } from '@/components/Loaded';
import { PAGE_COLUMN } from '@/components/shell/Page';
import { Text } from '@/components/Text';
import { Comment } from '@/features/comments/Comment';
import { Composer } from '@/features/comments/Composer';
import { EditCommentDialog } from '@/features/comments/EditCommentDialog';
import { useUnreadCounts } from '@/features/comments/useUnreadCounts';
import { AddPhotosDialog } from '@/features/photos/AddPhotosDialog';
import { PhotoEntry } from '@/features/photos/PhotoEntry';
import { PhotoGrid } from '@/features/photos/PhotoGrid';
import { PhotoViewer } from '@/features/photos/PhotoViewer';
import { useProject } from '@/store/project';
import { useNow } from '@/utils/useNow';
import { HistoryLine, LoadMore, NewLine, RefusedWrite, ThreadHeader } from './ThreadParts';
import { isTalk } from './threadRows';
import { useThread } from './useThread';
import { useThreadScroll } from './useThreadScroll';

// The card is drawn in slices, because a phone holds its scroll position by the list's own children.
const SLICE = 'border-x border-line bg-card px-4';
const HOLD_POSITION = { minIndexForVisible: 0 };

function ThreadFoot({ request, thread }) {
  const isSilent = thread.show !== 'history' && !thread.earlier && !thread.rows.some(isTalk);
  const hint = isSilent && (
    <Text size="small" tone="textHint" className="pt-2">
      No comments yet. What is said here stays with the booking, and reaches those involved.
    </Text>
  );
  return (
    <View className={`${SLICE} rounded-b-lg border-b pb-3`}>
      {request.number ? (
        <Loaded query={thread.end} skeleton={<Skeleton rows={1} />}>
          {() => hint}
        </Loaded>
      ) : (
        hint
      )}
      {thread.refused.map((item) => (
        <RefusedWrite key={item.id} request={request} item={item} />
      ))}
    </View>
  );
}

function UnreadBelow({ request, scroll }) {
  const unread = useUnreadCounts()[request.id];
  if (!unread || !scroll.moreBelow) return null;
  return (
    <View className="absolute inset-x-0 bottom-3 items-center" style={styles.passThrough}>
      <Button label="New comments" icon="arrow-down" look="brand" onPress={scroll.toEnd} />
    </View>
  );
}

/** A request's photos and activity, scrolling under its `children`, over the composer. */
export function Thread({ request, children }) {
  const readOnly = isReadOnly(useProject());
  const thread = useThread(request);
  const { rows, photos, earlier, gap } = thread;
  const scroll = useThreadScroll(thread);
  const serverNow = useNow() + thread.ahead;
  const composer = useRef(null);
  const [open, setOpen] = useState({});
  const close = () => setOpen({});
  const view = (photo) => setOpen({ photoId: photo.id });
  const addPhotos = () => setOpen({ adding: true });

  function showEarlier() {
    scroll.holdFirstRow();
    earlier.load();
  }

  function showOwn() {
    if (thread.show === 'history') thread.setShow('all');
    scroll.toEnd();
  }

  function contentOf(row) {
    if (!isTalk(row)) return <HistoryLine event={row} />;
    if (!row.comment) return <PhotoEntry row={row} photo={photos.find(({ id }) => id === row.key)} onOpen={view} />;
    return (
      <Comment
        request={request}
        row={row}
        changeable={serverNow < msOf(row.at) + CHANGEABLE_MS}
        onReply={(quote) => composer.current.replyTo(quote)}
        onEdit={(comment) => setOpen({ comment })}
      />
    );
  }

  return (
    <View className="flex-1 bg-page">
      <View className="flex-1">
        <ScrollView
          {...scroll.listProps}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={HOLD_POSITION}
          contentContainerClassName={`${PAGE_COLUMN} p-3`}
        >
          {children}
          <PhotoGrid photos={photos} onOpen={view} onAdd={!readOnly && addPhotos} />
          <ThreadHeader request={request} thread={thread} />
          {earlier && (
            <View className={SLICE}>
              <LoadMore label="Show earlier" icon="chevron-up" stretch={earlier} onPress={showEarlier} />
            </View>
          )}
          {rows.map((row) => (
            <View key={row.key} ref={scroll.rowRef(row.key)} collapsable={false} className={SLICE}>
              {row.id && row.id === thread.firstUnread && <NewLine />}
              {contentOf(row)}
              {gap && row.id === gap.after && (
                <LoadMore label="Show what came next" icon="chevron-down" stretch={gap} />
              )}
            </View>
          ))}
          <ThreadFoot request={request} thread={thread} />
        </ScrollView>
        <UnreadBelow request={request} scroll={scroll} />
      </View>
      <View className="border-t border-line bg-card">
        <View className="w-full max-w-3xl gap-2 self-center px-3 py-2">
          {readOnly ? (
            <Text size="small" tone="textSoft" className="py-2 text-center">
              No comments or photos can be added to this project now.
            </Text>
          ) : (
            <Composer ref={composer} request={request} onAddPhotos={addPhotos} onSent={showOwn} />
          )}
        </View>
      </View>
      {open.comment && <EditCommentDialog request={request} comment={open.comment} onClose={close} />}
      {open.adding && <AddPhotosDialog request={request} taken={photos.length} onQueued={showOwn} onClose={close} />}
      {open.photoId && <PhotoViewer request={request} photos={photos} firstId={open.photoId} onClose={close} />}
    </View>
  );
}

const styles = StyleSheet.create({ passThrough: { pointerEvents: 'box-none' } });
