import { router } from 'expo-router';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { useProject } from '@/store/project';
import { projectPath } from '@/utils/navigation';
import { COMMAND_KEY, useKeys } from '@/utils/useKeys';

/** The top bar's way into search, also on Ctrl or Cmd and K. */
export function SearchButton() {
  const { id } = useProject();
  const open = () => router.navigate(projectPath(id, 'search'));
  useKeys({ 'command+k': open });
  return (
    <Touch
      aria-label="Search"
      onPress={open}
      className="min-h-12 min-w-40 max-w-[440px] flex-1 flex-row items-center gap-2.5 rounded-md border border-fieldBorder bg-field px-3.5"
    >
      <Icon name="search" size={20} tone="textHint" />
      <Text tone="textHint" numberOfLines={1} className="flex-1">
        Search by number, title or company
      </Text>
      {COMMAND_KEY && <Text size="small" tone="textHint">{`${COMMAND_KEY} K`}</Text>}
    </Touch>
  );
}
