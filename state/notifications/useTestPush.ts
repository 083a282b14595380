import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { registerDevice, requestTestPush } from '../../services/push/deviceRequests';
import { useSessionApi } from '../account/useAccount';
import { useServices } from '../runtime/runtimeContext';

export function useTestPush(): UseMutationResult<void, Error, void> {
  const { push } = useServices();
  const sessionApi = useSessionApi();
  return useMutation({
    async mutationFn() {
      if (sessionApi === null) {
        throw new Error('A test push requires a session');
      }
      // Registering first restores a token that the server has deleted.
      await registerDevice(sessionApi, push);
      await requestTestPush(sessionApi);
    },
  });
}
