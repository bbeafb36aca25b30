import { useMutation, useQueryClient } from '@tanstack/react-query';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Fact } from '@/components/Fact';
import { useRequestsOn } from '@/features/requests/queries';
import { useSite } from '@/features/setup/site';
import { memberQuery } from '@/features/team/people';
import { useProject } from '@/store/project';
import { useIsOnline } from '@/utils/connection';
import { countOf, listOf } from '@/utils/format';
import { printPaper, sharePaperAsPdf } from '@/utils/printing';
import { daySheetOf, sheetDates, sheetName } from './daySheet';

async function readEscortNames(queryClient, projectId, requests) {
  const ids = [...new Set(requests.map((request) => request.escort_id).filter(Boolean))];
  const members = await Promise.all(
    ids.map((id) => queryClient.ensureQueryData(memberQuery(projectId, id)).catch(() => null)),
  );
  return Object.fromEntries(ids.map((id, index) => [id, members[index]?.display_name ?? 'Name not on this device']));
}

/** Prints or shares the days from `first` to `last`. `requests` are those under the filters, which `filterWords` names. */
export function DaySheetDialog({ first, last, requests, closures, filterWords, onClose }) {
  const project = useProject();
  const site = useSite();
  const queryClient = useQueryClient();
  const online = useIsOnline();
  const unfiltered = useRequestsOn(first, last).data ?? requests;

  const making = useMutation({
    async mutationFn(send) {
      const escortNames = await readEscortNames(queryClient, project.id, requests);
      await send(daySheetOf({ project, site, first, last, requests, unfiltered, closures, filterWords, escortNames }));
    },
  });
  const sendsTo = (send) => ({
    busy: making.isPending && making.variables === send,
    onPress: () => making.mutate(send),
  });
  const contents = [countOf(requests.length, 'booking'), closures.length > 0 && countOf(closures.length, 'closure')];

  return (
    <Dialog
      title={sheetName(first, last)}
      onClose={onClose}
      footer={
        <>
          {making.error && <Banner kind="danger" text="The sheet could not be made. Try again." />}
          <Button main icon="print-outline" label="Print" {...sendsTo(printPaper)} />
          <Button look="soft" icon="share-outline" label="Share as PDF" {...sendsTo(sharePaperAsPdf)} />
        </>
      }
    >
      <Fact icon="calendar-outline" label="For" value={sheetDates(first, last)} />
      <Fact icon="list-outline" label="On it" value={listOf(contents.filter(Boolean))} />
      <Fact icon="options-outline" label="Filters" value={filterWords || 'None'} />
      {!online && <Banner kind="warning" text="You are offline, so the sheet may lack the latest changes." />}
    </Dialog>
  );
}
