import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button, IconButton } from '@/components/Button';
import { Text } from '@/components/Text';
import { countOf } from '@/utils/format';

/** The viewfinder. It stays open, so that several photos can be taken in a row. */
export function CameraStep({ chosen, onDone }) {
  const camera = useRef(null);
  const [ready, setReady] = useState(false);
  const [lit, setLit] = useState(false);
  const [problem, setProblem] = useState(null);

  async function shoot() {
    setReady(false);
    setProblem(null);
    try {
      await chosen.add([await camera.current.takePictureAsync()]);
    } catch {
      setProblem('That photo was not taken. Try again.');
    }
    setReady(true);
  }

  const trouble = problem ?? chosen.problems[0];
  return (
    <View className="flex-1 gap-3 p-4 pt-1">
      <View className="flex-1 overflow-hidden rounded-lg bg-onBrand">
        <CameraView
          ref={camera}
          facing="back"
          enableTorch={lit}
          responsiveOrientationWhenOrientationLocked
          onCameraReady={() => setReady(true)}
          onMountError={() => setProblem('The camera did not start. Choose from the library instead.')}
          style={StyleSheet.absoluteFill}
        />
      </View>
      {trouble && <Banner kind="danger" text={trouble} />}
      <Text role="status" size="small" tone="textSoft" className="text-center">
        {countOf(chosen.photos.length, 'photo')} ready, with room for {chosen.room} more
      </Text>
      <View className="flex-row items-center gap-2">
        <IconButton
          label={lit ? 'Turn the light off' : 'Turn the light on'}
          icon={lit ? 'flashlight' : 'flashlight-outline'}
          onPress={() => setLit(!lit)}
        />
        <Button
          main
          label="Take photo"
          look="brand"
          disabled={!ready || chosen.room <= 0}
          onPress={shoot}
          className="flex-1"
        />
        <Button label="Done" onPress={onDone} />
      </View>
    </View>
  );
}
