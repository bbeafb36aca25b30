import Svg, { Path } from 'react-native-svg';
import { useTheme } from './theme';

const wheel = (x) => `M${x} 16.2a2.4 2.4 0 1 1 0 4.8a2.4 2.4 0 1 1 0-4.8z`;

/** A truck, a tower crane and a mixer, each one filled path on a 24 grid. */
const DRAWINGS = {
  delivery: `M2.5 4h11A1.5 1.5 0 0 1 15 5.5V17H1V5.5A1.5 1.5 0 0 1 2.5 4zM16 8h3.6L23 12.3V17h-7zM17.4 9.4v2.8h3.7l-2.2-2.8z${wheel(6)}${wheel(18.5)}`,
  crane:
    'M1 6h22v2H1zM6 8h3.5v13H6zM3.5 21H12v2H3.5zM7.7 1L21 6h-4L8 2.8L5 6H2.8zM1 8h3.5v3H1zM17.8 8h1.4v5h-1.4zM18.5 12l3.5 3v3.5h-7V15z',
  concrete: `M1 6.2L6.5 3.8L12 5.2L15 10.2L13.5 13.7L7 13.7L1 9.4zM1 14.7h15V17H1zM16 8h3.6L23 12.3V17h-7zM17.4 9.4v2.8h3.7l-2.2-2.8z${wheel(4)}${wheel(9.3)}${wheel(19)}`,
};

export function TypeIcon({ type, size = 20, color }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path d={DRAWINGS[type]} fill={color ?? colors.type[type].solid} />
    </Svg>
  );
}
