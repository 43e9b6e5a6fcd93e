import { useRouter } from 'expo-router';

/** Returns to the previous screen, or to the map when a link opened the app on this one. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
