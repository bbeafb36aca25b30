import { router } from 'expo-router';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { useProject } from '@/store/project';

/** The open project's name, which leads to the others. `small` is for above a title in the orange header. */
export function ProjectSwitch({ small }) {
  const { name } = useProject();
  const tone = small ? 'onBrand' : 'text';
  return (
    <Touch
      aria-label={`${name}. Change project`}
      onPress={() => router.push('/projects')}
      className={`min-h-12 max-w-full shrink flex-row items-center gap-1 ${small ? 'z-10 -my-3.5 self-start' : ''}`}
    >
      <Text size={small ? 'small' : 'heading'} weight="semibold" tone={tone} numberOfLines={1} className="shrink">
        {name}
      </Text>
      <Icon name="chevron-down" size={16} tone={tone} />
    </Touch>
  );
}
