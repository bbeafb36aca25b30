import { useApprovalsCount, useAttentionCount } from '@/features/approvals/useApprovalsCount';
import { useUnreadNotices } from '@/features/notices/useUnreadNotices';
import { useAskingCount } from '@/features/team/useAskingCount';
import { useProject } from '@/store/project';
import { useUser } from '@/store/UserScope';
import { projectPath } from '@/utils/navigation';

const MAIN = ['tab', 'sidebar'];
const TOOL = ['tile', 'sidebar'];

const isMember = (project) => project.role === 'member';

/**
 * Every place that the shell leads to, in the order shown.
 * `places`: a phone's 'tab', a 'tile' or 'row' of More, the 'sidebar' or its 'foot', or a row of Site 'setup'.
 * `screen` is inside the open project and `path` outside it. `useCount` gives the number on its badge.
 */
const DESTINATIONS = [
  { label: 'Calendar', icon: 'calendar', screen: 'calendar', places: MAIN },
  {
    label: 'Approvals',
    icon: 'checkmark-circle',
    screen: 'approvals',
    places: MAIN,
    adminsOnly: true,
    useCount: useApprovalsCount,
  },
  {
    label: 'My requests',
    icon: 'checkmark-circle',
    screen: 'approvals',
    places: MAIN,
    shownTo: isMember,
    useCount: useAttentionCount,
  },
  { label: 'Inbox', icon: 'notifications', screen: 'inbox', places: MAIN, useCount: useUnreadNotices },
  { label: 'More', icon: 'grid', screen: 'more', places: ['tab'], useCount: useAskingCount },
  { label: 'Team', icon: 'people', screen: 'team', places: [...TOOL, 'setup'], useCount: useAskingCount },
  { label: 'Invite people', icon: 'person-add', screen: 'invite', places: ['setup'], adminsOnly: true },
  { label: 'Join code', icon: 'qr-code', screen: 'join-code', places: ['setup'], adminsOnly: true },
  { label: 'Wall board', icon: 'tv', screen: 'wall', places: TOOL },
  { label: 'Closures', icon: 'remove-circle', screen: 'closures', places: TOOL },
  { label: 'Reports', icon: 'bar-chart', screen: 'reports', places: TOOL, adminsOnly: true },
  { label: 'Crane report', icon: 'stopwatch', screen: 'crane-report', places: TOOL, adminsOnly: true },
  { label: 'Site setup', icon: 'construct', screen: 'site-setup', places: TOOL, adminsOnly: true },
  { label: 'Import', icon: 'cloud-upload', screen: 'import', places: [...TOOL, 'setup'], adminsOnly: true },
  { label: 'Export', icon: 'download', screen: 'export', places: [...TOOL, 'setup'], adminsOnly: true },
  {
    label: 'Billing',
    icon: 'card',
    path: '/billing',
    places: ['tile', 'foot'],
    shownTo: (project, user) => project.owner_id === user.id,
  },
  { label: 'Notifications', icon: 'options', screen: 'notifications', places: ['row', 'foot'] },
  { label: 'Sync', icon: 'sync', screen: 'sync', places: ['row', 'foot'] },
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
