import { router } from 'expo-router';

/** Pops the current screen, or opens Home when a deep link left no history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
