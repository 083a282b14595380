import { HOUR_MS, SECOND_MS } from '@nordet/core/time/durations';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { registerDevice } from '../../services/push/deviceRequests';
import { useSessionApi, useSessionToken } from '../account/useAccount';
import { useServices } from '../runtime/runtimeContext';

export const REGISTRATION_QUERY_KEY = 'pushRegistration';

const RETRY_INTERVAL_MS = 30 * SECOND_MS;

/** "on" means that the server has this phone's token, and that the phone may display pushes. */
type PushStatus = 'loading' | 'signed-out' | 'undetermined' | 'denied' | 'failed' | 'on';

export interface PushState {
  status: PushStatus;
  isRegistering: boolean;
  requestPermission(): Promise<void>;
  retryRegistration(): void;
}

/** Registers once for each session, again on a return to the app an hour later, and after failures. */
function useRegistration(isPermitted: boolean): UseQueryResult<'registered'> {
  const { push } = useServices();
  const sessionApi = useSessionApi();
  return useQuery({
    queryKey: [REGISTRATION_QUERY_KEY, useSessionToken()],
    queryFn:
      sessionApi && isPermitted
        ? () => registerDevice(sessionApi, push).then(() => 'registered' as const)
        : skipToken,
    staleTime: HOUR_MS,
    refetchOnWindowFocus: true,
    refetchOnReconnect: true,
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_INTERVAL_MS,
  });
}

/** Tells whether pushes reach this phone, and registers it whenever that is possible. */
export function usePushStatus(): PushState {
  const { push } = useServices();
  const isSignedIn = useSessionToken() !== null;
  const permission = useQuery({
    queryKey: ['pushPermission'],
    queryFn: () => push.getPermission(),
  });
  const registration = useRegistration(permission.data === 'granted');

  function getStatus(): PushStatus {
    if (!isSignedIn) {
      return 'signed-out';
    }
    if (permission.data !== 'granted') {
      return permission.data ?? 'loading';
    }
    if (registration.data === 'registered') {
      return 'on';
    }
    return registration.errorUpdateCount > 0 ? 'failed' : 'loading';
  }

  return {
    status: getStatus(),
    isRegistering: registration.isFetching,
    async requestPermission() {
      await push.requestPermission();
      await permission.refetch();
    },
    retryRegistration: () => void registration.refetch(),
  };
}
