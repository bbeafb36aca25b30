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

/** Starts the stack afresh. Call it from a screen outside any project. */
export function leaveToProjects() {
  if (router.canDismiss()) router.dismissAll();
  router.replace('/projects');
}
