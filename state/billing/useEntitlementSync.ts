import { MINUTE_MS } from '@nordet/core/time/durations';
import { useIsMutating, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccount } from '../account/useAccount';
import { useRuntime, useServices } from '../runtime/runtimeContext';
import { verifyEntitlements, type VerificationOutcome } from './entitlementVerification';
import { STORE_FLOW_KEY } from './useStoreFlow';

const QUERY_KEY = 'entitlements';
/** Uses half of the server's hourly receipt limit. */
const RETRY_INTERVAL_MS = 2 * MINUTE_MS;

/**
 * Sends the store's purchases to the server at launch, at sign-in, on return or reconnection, and
 * when the store reports one. Calls `onUpgrade` if that makes a free account Pro. Mount it once.
 */
export function useEntitlementSync(onUpgrade: () => void): void {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  const { billing } = useServices();
  const account = useAccount();
  const isStoreFlowRunning = useIsMutating({ mutationKey: STORE_FLOW_KEY }) > 0;

  async function syncEntitlements(): Promise<VerificationOutcome> {
    // An account without a subscription takes over a finished purchase only through Restore.
    const entitlements = (await billing.getEntitlements()).filter(
      ({ isFinished }) => !isFinished || account?.subscription.status !== 'none',
    );
    const outcome = await verifyEntitlements(runtime, billing, entitlements);
    if (outcome === 'subscribed' && account?.user.tier === 'free') {
      runtime.analytics.track('purchase_recovered');
      onUpgrade();
    }
    return outcome;
  }

  useQuery({
    queryKey: [QUERY_KEY, account?.user.id],
    queryFn: syncEntitlements,
    enabled: account !== null && !isStoreFlowRunning,
    refetchInterval: ({ state }) => state.data === 'unverified' && RETRY_INTERVAL_MS,
  });
  useEffect(
    () =>
      billing.onEntitlement(() => void queryClient.invalidateQueries({ queryKey: [QUERY_KEY] })),
    [billing, queryClient],
  );
}
