import { useCameraPermissions } from 'expo-camera';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PHOTOS_PER_REQUEST, captionSchema } from '#rules/photo';
import { Banner } from '@/components/Banner';
import { Button, IconButton } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { TextField } from '@/components/form/TextField';
import { closeUnlessTyped } from '@/components/form/useLeaveGuard';
import { Text } from '@/components/Text';
import { sentenceFor } from '@/constants/refusals';
import { countOf } from '@/utils/format';
import { CameraStep } from './CameraStep';
import { CropStep } from './CropStep';
import { PermissionNote } from './PermissionNote';
import { pickPictures } from './pickPictures';
import { useChosenPhotos } from './useChosenPhotos';

const captionProblem = (photo) => captionSchema.safeParse(photo.caption).error?.issues[0].message;

// The system's picker asks for no permission, so it mostly fails over a photo that is in the cloud or a full disk.
const isForbidden = ({ code }) => /PERMISSION/.test(code);
const PICK_FAILED =
  'Those photos could not be opened. One that is kept in the cloud needs a signal, and this device needs room for it.';

function ChosenPhoto({ photo, place, chosen, onCrop }) {
  return (
    <View className="gap-2">
      <View className="h-44 flex-row items-start justify-end gap-2 overflow-hidden rounded-md bg-fill p-2">
        <Image
          source={photo.uri}
          accessibilityLabel={`Chosen photo ${place}`}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
        <IconButton label={`Crop photo ${place}`} icon="crop" look="card" disabled={chosen.busy} onPress={onCrop} />
        <IconButton
          label={`Remove photo ${place}`}
          icon="trash-outline"
          look="card"
          disabled={chosen.busy}
          onPress={() => chosen.remove(photo.id)}
        />
      </View>
      <TextField
        label={`Caption for photo ${place}`}
        placeholder="Optional"
        value={photo.caption}
        error={captionProblem(photo)}
        onChange={(caption) => chosen.setCaption(photo.id, caption)}
      />
    </View>
  );
}

/** Camera or library, then crop and caption, then the queue. The request has `taken` of its places already. */
export function AddPhotosDialog({ request, taken, onQueued, onClose }) {
  const chosen = useChosenPhotos(request, taken);
  const { photos, problems, busy, room } = chosen;
  const [{ shooting, cropping, lacking, pickFailed }, setStep] = useState({});
  const [, askForCamera] = useCameraPermissions({ get: false });
  const back = () => setStep({});

  async function openCamera() {
    const permission = await askForCamera().catch(() => null);
    setStep(permission?.granted ? { shooting: true } : { lacking: 'camera' });
  }

  function openLibrary() {
    back();
    pickPictures(room).then(chosen.add, (error) =>
      setStep(isForbidden(error) ? { lacking: 'library' } : { pickFailed: true }),
    );
  }

  function crop(box) {
    chosen.crop(cropping, box);
    back();
  }

  async function queueAll() {
    if (!(await chosen.queueAll())) return;
    onClose();
    onQueued();
  }

  if (shooting || cropping) {
    return (
      <Dialog tall title={shooting ? 'Camera' : 'Crop'} onClose={back}>
        {shooting ? <CameraStep chosen={chosen} onDone={back} /> : <CropStep photo={cropping} onDone={crop} />}
      </Dialog>
    );
  }

  const source = { look: 'tint', main: photos.length === 0, disabled: busy || room <= 0, className: 'flex-1' };
  const footer = (busy || photos.length > 0) && (
    <Button
      main
      label={busy ? 'Getting photos ready' : `Add ${countOf(photos.length, 'photo')}`}
      busy={busy}
      disabled={photos.some(captionProblem)}
      onPress={queueAll}
    />
  );
  return (
    <Dialog title="Add photos" onClose={closeUnlessTyped(photos.length > 0, onClose)} footer={footer}>
      <Text size="small" tone="textSoft">
        {room > 0
          ? `The load, the laydown area or the ticket. There is room for ${room} more.`
          : sentenceFor({ key: 'photos_full', details: { most: PHOTOS_PER_REQUEST } })}
      </Text>
      <View className="flex-row gap-2">
        <Button {...source} label="Camera" icon="camera-outline" onPress={openCamera} />
        <Button {...source} label="Library" icon="images-outline" onPress={openLibrary} />
      </View>
      {lacking && <PermissionNote need={lacking} onRetry={lacking === 'camera' ? openCamera : openLibrary} />}
      {pickFailed && <Banner kind="danger" text={PICK_FAILED} />}
      {problems.length > 0 && <Banner kind="danger" text={problems.join('\n')} />}
      {photos.map((photo, index) => (
        <ChosenPhoto
          key={photo.id}
          photo={photo}
          place={index + 1}
          chosen={chosen}
          onCrop={() => setStep({ cropping: photo })}
        />
      ))}
    </Dialog>
  );
}
