import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { closeUnlessTyped } from '@/components/form/useLeaveGuard';

/** Says that the form holds a draft from before, or that there is one to go back to. `typed` is what either would replace. */
export function DraftNotice({ draft, typed }) {
  if (!draft.resumed && !draft.offered) return null;
  const title = draft.offered?.values.title.trim();
  const [text, label, act] = draft.resumed
    ? ['This is the draft that you left unfinished.', 'Start over', draft.startOver]
    : [`You also have an unfinished draft${title ? `: ${title}` : '.'}`, 'Open the draft', draft.takeOffered];
  return (
    <Banner icon="document-text-outline" text={text} className="mx-4 mt-4">
      <Button look="card" label={label} onPress={closeUnlessTyped(typed, act)} />
    </Banner>
  );
}
