import { router } from 'expo-router';

/** Opens Warning Detail. It shows the bulletin for `placeId`, or for the selected place by default. */
export function openWarning(id: string, placeId?: string): void {
  router.push({ pathname: '/warning/[id]', params: placeId ? { id, placeId } : { id } });
}
