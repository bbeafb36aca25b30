import { useNavigationContainerRef } from 'expo-router';

/**
 * Gives the function that closes every screen and opens one of a project's, from anywhere.
 * It is a single reset, so a form that is open asks once, and can refuse it or let it through whole.
 */
export function useEnterProject() {
  const navigation = useNavigationContainerRef();
  return (projectId, screen) =>
    navigation.reset({ routes: [{ name: 'enter', params: { project: projectId, to: screen } }] });
}
