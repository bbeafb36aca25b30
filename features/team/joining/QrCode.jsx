import { create } from 'qrcode';
import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { palettes } from '@/constants/theme';

// Scanners need this much blank border, and dark on light in either theme.
const QUIET_ZONE = 4;
const { card: PAPER, text: INK } = palettes.light;

/** A QR code as one SVG path in a square of `side` units. */
export function drawQr(text) {
  const { size, data } = create(text, { errorCorrectionLevel: 'Q' }).modules;
  const square = (index) => `M${(index % size) + QUIET_ZONE} ${Math.floor(index / size) + QUIET_ZONE}h1v1h-1z`;
  return { side: size + 2 * QUIET_ZONE, path: Array.from(data, (dark, index) => (dark ? square(index) : '')).join('') };
}

export function QrCode({ text, label, size }) {
  const { side, path } = useMemo(() => drawQr(text), [text]);
  return (
    <View accessible role="img" aria-label={label} className="overflow-hidden rounded-md">
      <Svg width={size} height={size} viewBox={`0 0 ${side} ${side}`}>
        <Rect width={side} height={side} fill={PAPER} />
        <Path d={path} fill={INK} />
      </Svg>
    </View>
  );
}
