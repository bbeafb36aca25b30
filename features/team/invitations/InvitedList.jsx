import { useState } from 'react';
import { ADDRESSES_AT_ONCE } from '#rules/team';
import { toSite } from '#rules/time';
import { FailureBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { EmptyState } from '@/components/EmptyState';
import { IconDisc } from '@/components/Fact';
import { ask, toast } from '@/components/Prompts';
import { useProject } from '@/store/project';
import { countOf, dotted, formatDay } from '@/utils/format';
import { draftLink } from '../contactLinks';
import { DirectoryList } from '../directory/DirectoryList';
import { DirectoryCard } from '../directory/PersonCard';
import { openLink } from '../handOff';
import { useInvitationSearch, useRevokeInvitations } from './queries';
import { SendInvitation, useInvitationText } from './SendInvitation';

const NONE_WAITING = (
  <EmptyState
    icon="mail-open-outline"
    title="No invitations wait"
    text="People you invite show here until they answer."
  />
);

function InvitedCard({ invitation: { email, role, company, created_at }, onPress }) {
  const zone = useProject().time_zone;
  const text = useInvitationText([email]);
  return (
    <DirectoryCard
      leading={<IconDisc icon="hourglass-outline" size={44} />}
      title={email}
      detail={dotted(role === 'admin' && 'Admin', company, formatDay(toSite(created_at, zone).date, zone))}
      onPress={onPress}
      action={{ label: `Mail ${email}`, icon: 'mail', onPress: () => openLink(draftLink([email], text)) }}
    />
  );
}

function InvitedDialog({ emails, onClose }) {
  const revoking = useRevokeInvitations();
  const invitations = countOf(emails.length, 'invitation');

  async function revoke() {
    const text = 'They can no longer accept. You can invite them again later.';
    if (emails.length > 1 && !(await ask({ title: `Revoke ${invitations}?`, text, confirm: 'Revoke', danger: true })))
      return;
    revoking.mutate(emails, {
      onSuccess(revoked) {
        onClose();
        toast(revoked ? `${countOf(revoked, 'invitation')} revoked.` : 'That was already answered or revoked.');
      },
    });
  }

  return (
    <Dialog
      title={emails.length === 1 ? 'Not joined yet' : invitations}
      onClose={onClose}
      footer={
        <>
          <FailureBanner error={revoking.error} />
          <Button
            label={emails.length === 1 ? 'Revoke the invitation' : `Revoke ${invitations}`}
            look="danger"
            busy={revoking.isPending}
            onPress={revoke}
          />
        </>
      }
    >
      <SendInvitation emails={emails} />
    </Dialog>
  );
}

/** Who was invited and has not joined. */
export function InvitedList({ search }) {
  const found = useInvitationSearch(search);
  const [opened, setOpened] = useState(null);
  const listed = (found.data ?? []).slice(0, ADDRESSES_AT_ONCE).map((invitation) => invitation.email);
  return (
    <>
      <DirectoryList
        query={found}
        search={search}
        empty={NONE_WAITING}
        renderItem={({ item }) => <InvitedCard invitation={item} onPress={() => setOpened([item.email])} />}
        ListHeaderComponent={
          listed.length > 1 ? (
            <Button
              label={`Remind or revoke these ${listed.length.toLocaleString()}`}
              look="plain"
              className="mb-2"
              onPress={() => setOpened(listed)}
            />
          ) : null
        }
      />
      {opened && <InvitedDialog emails={opened} onClose={() => setOpened(null)} />}
    </>
  );
}
