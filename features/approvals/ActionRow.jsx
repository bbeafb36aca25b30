import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { useAllowedActions } from '@/features/requests/useAllowedActions';
import { BUTTONS } from './buttons';

/**
 * Buttons for those of the `actions` that this person may take. `desk` is from useDesk, and `review` is what an
 * approval must show first. `looks` changes an action's label or look, and `before` is one more button.
 */
export function ActionRow({ request, actions, desk, review, looks, inert, before }) {
  const allowed = useAllowedActions()(request);
  const offered = actions.filter((action) => allowed.includes(action));
  const underWay = desk.busyWith(request);
  if (offered.length === 0 && !before) return null;

  function button(action) {
    const { canWait, ...look } = BUTTONS[action];
    // A decision names the version that was seen, so it waits for this device's own changes to land.
    const mustWait = !canWait && Boolean(request.unsent);
    return (
      <Button
        key={action}
        {...look}
        {...(action === 'void' && request.cancel_asked_at && { look: 'strong', icon: 'ban' })}
        {...looks?.[action]}
        busy={underWay === action}
        disabled={mustWait || (Boolean(underWay) && underWay !== action)}
        onPress={() => desk.start(action, request, review)}
        className={offered.length > 2 ? 'grow' : 'min-w-[45%] grow'}
      />
    );
  }
  return (
    <View className="flex-row flex-wrap gap-2" style={inert && styles.inert}>
      {before}
      {offered.map(button)}
    </View>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
