import { router } from 'expo-router';

/** Closes the current route. A route opened by a link has no previous one, and leads to Tools. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
