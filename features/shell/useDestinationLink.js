import { router } from 'expo-router';
import { goToSection } from '@/utils/navigation';

const useNoCount = () => 0;

/** What a tab or a sidebar entry needs: its count, its spoken label and its press. */
export function useDestinationLink({ label, href, path, useCount = useNoCount }) {
  const count = useCount();
  return {
    count,
    link: {
      role: 'link',
      'aria-label': count ? `${label}, ${count}` : label,
      onPress: () => (path ? router.push(href) : goToSection(href)),
    },
  };
}
