import { router } from 'expo-router';

/** Closes every screen above the tabs and shows Climb. */
export function goHome(): void {
  router.dismissTo('/');
}

/** A screen opened by its address has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
