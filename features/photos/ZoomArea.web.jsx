import { View } from 'react-native';
import { useCode } from '@/store/useCode';

/** Zooming needs Reanimated, which a browser fetches only now. With no signal for that, the picture shows as it is. */
export function ZoomArea(props) {
  const { data, errorUpdateCount } = useCode('zoom', () => import('./Zoomable'));
  if (data) return <data.Zoomable {...props} />;
  if (errorUpdateCount) return <View className="flex-1">{props.children}</View>;
  return <View role="progressbar" aria-label="Loading" className="flex-1" />;
}
