import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { useNow } from '@/utils/useNow';
import { gateMarkOf } from './marks';

/** Says that a request has arrived, or is late. */
export function GateMark({ request }) {
  const mark = gateMarkOf(request, useNow());
  return (
    mark && (
      <View testID="gate-mark">
        <Badge {...mark} />
      </View>
    )
  );
}
