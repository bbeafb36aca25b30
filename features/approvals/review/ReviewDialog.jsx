import { useState } from 'react';
import { View } from 'react-native';
import { Banner, FailureBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Text } from '@/components/Text';
import { FreeSlots } from '@/features/requests/FreeSlots';
import { nameOfRequest } from '@/features/requests/requestWrites';
import { useProject } from '@/store/project';
import { dotted, formatSpan } from '@/utils/format';
import { CancelAsk } from '../CancelAsk';
import { useHasSettled } from '../useHasSettled';
import { ConflictLine } from './ConflictLine';
import { ConflictTimeline } from './ConflictTimeline';
import { WasNow } from './WasNow';

/**
 * What an admin must see before a request holds its slot: its `conflicts`, and the `former` values of what changed
 * under their eyes. `onDecide` gets `{ confirmed }` with the ids of the conflicts shown, or the `{ slot }` to move it to.
 */
export function ReviewDialog({ request, conflicts, former, isNews, busy, failure, onDecide, onReject, onClose }) {
  const zone = useProject().time_zone;
  const [slot, setSlot] = useState(null);
  const hasSettled = useHasSettled(conflicts);
  const restoring = request.status === 'void';
  const clashes = conflicts.length > 0;
  const verb = restoring ? 'Restore' : 'Approve';

  const footer = slot ? (
    <View className="flex-row gap-2">
      <Button main look="soft" label="Back" disabled={busy} onPress={() => setSlot(null)} />
      <Button main label="Move and approve" busy={busy} onPress={() => onDecide({ slot })} className="flex-1" />
    </View>
  ) : (
    <View className="flex-row gap-2">
      {onReject && <Button main look="soft" label="Reject" disabled={busy} onPress={onReject} />}
      <Button
        main
        label={clashes ? `${verb} anyway` : verb}
        busy={busy}
        disabled={!hasSettled}
        onPress={() => onDecide({ confirmed: conflicts.map(({ id }) => id) })}
        className="flex-1"
      />
    </View>
  );

  return (
    <Dialog
      title={`Review ${nameOfRequest(request)}`}
      onClose={onClose}
      footer={
        <>
          <FailureBanner error={failure} />
          {footer}
        </>
      }
    >
      {slot ? (
        <WasNow
          title="Its gate and equipment are free at the new time."
          request={{ ...request, ...slot }}
          former={{ starts_at: request.starts_at, ends_at: request.ends_at }}
        />
      ) : (
        <>
          <Text tone="textSoft">{dotted(formatSpan(request.starts_at, request.ends_at, zone), request.company)}</Text>
          {former && (
            <>
              <Banner kind="warning" icon="eye" title="This booking changed while you had it open" />
              <WasNow request={request} former={former} />
            </>
          )}
          <CancelAsk request={request} />
          {clashes && (
            <>
              <ConflictLine request={request} conflicts={conflicts} title={isNews && 'A new conflict has come up'} />
              <ConflictTimeline request={request} conflicts={conflicts} />
              {!restoring && <FreeSlots request={request} onPick={setSlot} />}
              <Text size="caption" tone="textHint">
                If you {verb.toLowerCase()} it anyway, its history says so.
              </Text>
            </>
          )}
        </>
      )}
    </Dialog>
  );
}
