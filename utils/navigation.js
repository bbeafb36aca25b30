import { router } from 'expo-router';

export const projectPath = (projectId, screen = 'calendar') => `/projects/${projectId}/${screen}`;

/** A screen that was opened from a link has nothing behind it, so it names where back leads. */
export function goBack(otherwise) {
  if (router.canGoBack()) router.back();
  else router.replace(otherwise);
}

/** Goes to a main section, leaving no pile of screens behind it. */
export function goToSection(path) {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(path);
}

// These two start the stack afresh. Call them from a screen outside any project.
function restartAt(path) {
  if (router.canDismiss()) router.dismissAll();
  router.replace(path);
}

export const enterProject = (projectId, screen = 'calendar') =>
  restartAt({ pathname: '/enter', params: { project: projectId, to: screen } });
export const leaveToProjects = () => restartAt('/projects');
