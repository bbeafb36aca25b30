import { ask, toast } from '@/components/Prompts';
import { sentenceFor } from '@/constants/refusals';
import { useProject } from '@/store/project';
import { useSetArchived } from './queries';

export function useArchiving() {
  const { name } = useProject();
  const setting = useSetArchived();
  const set = (archived, done) =>
    setting.mutateAsync(archived).then(
      () => toast(done),
      (error) => toast(sentenceFor(error)),
    );
  const question = {
    title: `Archive ${name}?`,
    text: 'Nothing in it can be changed, and it sends no notices. Its people can still read it, and an admin can export it or bring it back.',
    confirm: 'Archive',
  };
  return {
    busy: setting.isPending,
    archive: async () => (await ask(question)) && set(true, `${name} is archived.`),
    bringBack: () => set(false, `${name} is back in use.`),
  };
}
