import { useProject } from '@/store/project';
import { useUser } from '@/store/UserScope';
import { projectPath } from '@/utils/navigation';

/**
 * Every place that the shell leads to, in the order shown.
 * `places`: a phone's 'tab', a 'tile' or 'row' of More, the 'sidebar' or its 'foot', or a row of Site 'setup'.
 * `screen` is inside the open project and `path` outside it. `useCount` gives the number on its badge.
 */
const DESTINATIONS = [
  { label: 'Calendar', icon: 'calendar', screen: 'calendar', places: ['tab', 'sidebar'] },
  { label: 'More', icon: 'grid', screen: 'more', places: ['tab'] },
  {
    label: 'Invite people',
    icon: 'person-add',
    screen: 'invite',
    places: ['tile', 'sidebar', 'setup'],
    adminsOnly: true,
  },
  { label: 'Site setup', icon: 'construct', screen: 'site-setup', places: ['tile', 'sidebar'], adminsOnly: true },
  { label: 'Projects', icon: 'business', path: '/projects', places: ['row', 'foot'] },
  { label: 'Profile', icon: 'person', path: '/profile', places: ['row'] },
];

export function useDestinations(place) {
  const project = useProject();
  const user = useUser();
  return DESTINATIONS.filter(
    ({ places, adminsOnly, shownTo }) =>
      places.includes(place) && (!adminsOnly || project.role === 'admin') && (shownTo?.(project, user) ?? true),
  ).map((destination) => ({ ...destination, href: destination.path ?? projectPath(project.id, destination.screen) }));
}
