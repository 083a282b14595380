import { router } from 'expo-router';

/** Goes back, or to Today when a link or notification opened the app on this screen. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}
