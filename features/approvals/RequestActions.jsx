import { FailureBanner } from '@/components/Banner';
import { useAllowedActions } from '@/features/requests/useAllowedActions';
import { ActionRow } from './ActionRow';
import { BUTTONS, rowsOf } from './buttons';
import { NeedsConnection } from './NeedsConnection';
import { WasNow } from './review/WasNow';
import { useChangedWhileOpen } from './useChangedWhileOpen';
import { useDesk } from './useDesk';

/** The buttons for exactly what this person may do to a request, and the dialogs behind them. */
export function RequestActions({ request, conflicts }) {
  const allowed = useAllowedActions()(request);
  const desk = useDesk();
  const former = useChangedWhileOpen([request])(request);
  return (
    <>
      {former && allowed.includes('approve') && (
        <WasNow title="Changed while you had it open" request={request} former={former} />
      )}
      <FailureBanner error={desk.failureOf(request)} />
      {allowed.some((action) => !BUTTONS[action].canWait) && <NeedsConnection />}
      {rowsOf(request, allowed).map((actions) => (
        <ActionRow
          key={actions.join()}
          request={request}
          actions={actions}
          desk={desk}
          review={{ conflicts, former }}
        />
      ))}
      {desk.dialog}
    </>
  );
}
