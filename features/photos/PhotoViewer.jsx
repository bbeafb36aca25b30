import { StatusBar } from 'expo-status-bar';
import { useEffect, useRef, useState } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isReadOnly } from '#rules/project';
import { IconButton } from '@/components/Button';
import { Prompts, ask } from '@/components/Prompts';
import { Text } from '@/components/Text';
import { ThemeScope } from '@/components/theme';
import { useQueue } from '@/features/comments/useQueue';
import { MemberName } from '@/features/requests/FieldValue';
import { useProject } from '@/store/project';
import { useUserScope } from '@/store/UserScope';
import { formatMoment } from '@/utils/format';
import { photoDeletion } from './photoWrites';
import { Picture } from './Picture';
import { ZoomArea } from './ZoomArea';

function DeleteButton({ request, photo }) {
  const project = useProject();
  const { user, outbox } = useUserScope();
  const queue = useQueue();
  if (isReadOnly(project) || (photo.uploaded_by !== user.id && project.role !== 'admin')) return null;

  async function remove() {
    const text = 'It goes from this booking for everyone, and cannot be brought back.';
    if (!(await ask({ title: 'Delete this photo?', text, confirm: 'Delete', danger: true }))) return;
    // Also for one that is still queued, since a try at sending it may have landed.
    if (await queue(photoDeletion(request, photo))) await outbox.discard(photo.id);
  }
  return <IconButton label="Delete photo" icon="trash-outline" onPress={remove} />;
}

/** A request's photos, full screen, starting at one of them. */
export function PhotoViewer({ request, photos, firstId, onClose }) {
  const zone = useProject().time_zone;
  const { top, right, bottom, left } = useSafeAreaInsets();
  const zoomable = useRef(null);
  const [shownId, setShownId] = useState(firstId);
  const index = photos.findIndex(({ id }) => id === shownId);
  const photo = photos[index];
  const step = (by) => setShownId(photos[index + by]?.id ?? shownId);

  useEffect(() => {
    if (!photo) onClose();
  }, [photo, onClose]);
  if (!photo) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Photo viewer"
      onRequestClose={onClose}
      supportedOrientations={['portrait', 'landscape']}
    >
      <StatusBar style="light" />
      <ThemeScope scheme="dark" className="flex-1">
        <View
          className="flex-1 bg-page"
          style={{ paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }}
        >
          <View className="flex-row items-center gap-2 p-3">
            <IconButton label="Close" icon="close" onPress={onClose} />
            <Text role="heading" aria-level={2} aria-live="polite" weight="semibold" className="flex-1 pl-2">
              Photo {index + 1} of {photos.length}
            </Text>
            <IconButton label="Zoom" icon="search-outline" onPress={() => zoomable.current?.toggleZoom()} />
            <DeleteButton request={request} photo={photo} />
          </View>
          <ZoomArea key={photo.id} ref={zoomable} picture={photo} onSwipe={step}>
            <Picture whole photo={photo} />
          </ZoomArea>
          <View className="w-full max-w-3xl flex-row items-center gap-3 self-center p-3">
            <IconButton label="Previous photo" icon="chevron-back" disabled={index === 0} onPress={() => step(-1)} />
            <View className="flex-1">
              {Boolean(photo.caption) && (
                <Text weight="semibold" className="text-center">
                  {photo.caption}
                </Text>
              )}
              <Text size="small" tone="textSoft" className="text-center">
                <MemberName id={photo.uploaded_by} /> · {photo.waiting ? 'Not sent yet' : formatMoment(photo.at, zone)}
              </Text>
            </View>
            <IconButton
              label="Next photo"
              icon="chevron-forward"
              disabled={index === photos.length - 1}
              onPress={() => step(1)}
            />
          </View>
        </View>
        <Prompts />
      </ThemeScope>
    </Modal>
  );
}
