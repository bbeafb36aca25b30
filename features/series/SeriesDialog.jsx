import { router } from 'expo-router';
import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { msOf } from '#rules/time';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Loaded } from '@/components/Loaded';
import { Text } from '@/components/Text';
import { RequestListCard } from '@/features/requests/RequestListCard';
import { useAllowedActions } from '@/features/requests/useAllowedActions';
import { countOf } from '@/utils/format';
import { projectPath } from '@/utils/navigation';
import { VoidLaterDialog } from './VoidLaterDialog';

/** Lists the requests of `request`'s series. An admin can void it and the later ones from here. */
export function SeriesDialog({ request, series, onClose }) {
  const actionsOn = useAllowedActions();
  const [voiding, setVoiding] = useState(null);
  const mayVoid = (one) => actionsOn(one).includes('void');
  const later = series.data?.filter((other) => msOf(other.starts_at) > msOf(request.starts_at) && mayVoid(other)) ?? [];
  if (voiding) return <VoidLaterDialog request={request} later={voiding} onClose={onClose} />;

  function open(other) {
    onClose();
    if (other.id !== request.id) router.push(projectPath(other.project_id, `requests/${other.id}`));
  }

  const voidButton = mayVoid(request) && later.length > 0 && (
    <Button
      main
      look="danger"
      label={`Void this and ${countOf(later.length, 'later one')}`}
      // A decision names the version that was seen, so it waits for this device's own changes to land.
      disabled={Boolean(request.unsent)}
      onPress={() => setVoiding(later)}
    />
  );

  return (
    <Dialog tall title="This repeat" onClose={onClose} footer={voidButton}>
      <Loaded query={series}>
        {(requests) => (
          <FlatList
            data={requests}
            contentContainerClassName="gap-2 px-4 pb-4"
            ListHeaderComponent={
              <Text size="small" tone="textSoft">
                Each date is its own booking. Open one to change it.
              </Text>
            }
            renderItem={({ item }) => (
              <View className={item.id === request.id ? 'gap-1 rounded-lg bg-brandTint p-1.5' : ''}>
                {item.id === request.id && (
                  <Text size="caption" weight="semibold" tone="brandText" className="px-1.5">
                    This one
                  </Text>
                )}
                <RequestListCard request={item} withDay onOpen={open} />
              </View>
            )}
          />
        )}
      </Loaded>
    </Dialog>
  );
}
