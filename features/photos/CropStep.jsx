import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { WHOLE, fitted, middleSquare, withBoxMoved, withCornerMoved } from './cropBox';

const GRIP = 48;
const CORNERS = [
  ['top', 'left'],
  ['top', 'right'],
  ['bottom', 'left'],
  ['bottom', 'right'],
];

function CropFrame({ uri, size, box, onChange }) {
  const began = useRef(null);
  const dragging = (move) => ({
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant({ nativeEvent: { pageX, pageY } }) {
      began.current = { box, pageX, pageY };
    },
    onResponderMove({ nativeEvent: { pageX, pageY } }) {
      const from = began.current;
      onChange(move(from.box, (pageX - from.pageX) / size.width, (pageY - from.pageY) / size.height));
    },
  });
  // The picture is set in by half a grip, since Android sends no touch to what overhangs its parent.
  const placeOf = ({ left, top, right, bottom }) => ({
    left: GRIP / 2 + left * size.width,
    top: GRIP / 2 + top * size.height,
    width: (right - left) * size.width,
    height: (bottom - top) * size.height,
  });
  const cutAway = [
    { ...WHOLE, bottom: box.top },
    { ...WHOLE, top: box.bottom },
    { ...box, left: 0, right: box.left },
    { ...box, left: box.right, right: 1 },
  ];

  return (
    <View className="web:touch-none web:select-none" style={{ width: size.width + GRIP, height: size.height + GRIP }}>
      <Image source={uri} accessibilityLabel="The photo to crop" style={[styles.picture, placeOf(WHOLE)]} />
      {cutAway.map((part, index) => (
        <View key={index} className="absolute bg-scrim" style={placeOf(part)} />
      ))}
      <View className="absolute border-2 border-brand" style={placeOf(box)} {...dragging(withBoxMoved)} />
      {CORNERS.map((sides) => (
        <View
          key={sides.join()}
          testID={`crop-${sides.join('-')}`}
          className="absolute h-12 w-12 items-center justify-center"
          style={{ top: box[sides[0]] * size.height, left: box[sides[1]] * size.width }}
          {...dragging((from, across, down) => withCornerMoved(from, sides, across, down))}
        >
          <View className="h-6 w-6 rounded-full border-2 border-card bg-brand" />
        </View>
      ))}
    </View>
  );
}

/** Crops from the picture as it was chosen, so that a crop can be widened again. */
export function CropStep({ photo, onDone }) {
  const [box, setBox] = useState(photo.box);
  const [room, setRoom] = useState(null);
  const measure = ({ nativeEvent: { layout } }) =>
    setRoom({ width: layout.width - GRIP, height: layout.height - GRIP });
  return (
    <View className="flex-1 gap-2 pb-4">
      <Text size="small" tone="textSoft" className="px-4">
        Drag the corners to keep what matters.
      </Text>
      <View className="flex-1 items-center justify-center" onLayout={measure}>
        {room && <CropFrame uri={photo.whole.uri} size={fitted(photo.whole, room)} box={box} onChange={setBox} />}
      </View>
      <View className="flex-row gap-2 px-4">
        <Button label="Whole photo" look="soft" onPress={() => setBox(WHOLE)} className="flex-1" />
        <Button label="Square" look="soft" onPress={() => setBox(middleSquare(photo.whole))} className="flex-1" />
      </View>
      <Button main label="Use this crop" onPress={() => onDone(box)} className="mx-4" />
    </View>
  );
}

const styles = StyleSheet.create({ picture: { position: 'absolute', pointerEvents: 'none' } });
