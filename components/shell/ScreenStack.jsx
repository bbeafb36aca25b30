import { Stack } from 'expo-router';
import { withErrorBoundary } from '../ErrorBoundary';

export function ScreenStack() {
  return <Stack screenOptions={{ headerShown: false }} screenLayout={withErrorBoundary} />;
}
