import type { Plan } from '@nordet/core/billing/products';
import { useMutation } from '@tanstack/react-query';

import type { BillingGateway, StoreResult } from '../../services/billing/billingGateway';
import { useRuntime, useServices } from '../runtime/runtimeContext';
import { verifyEntitlements, type VerificationOutcome } from './entitlementVerification';

export const STORE_FLOW_KEY = ['store-flow'];

export type StoreOutcome = VerificationOutcome | 'pending' | 'cancelled' | 'failed';

/** "verification" sends the phone's purchases again, without a store prompt. */
type StoreRequest =
  { type: 'purchase'; plan: Plan; userId: string } | { type: 'restore' | 'verification' };

export interface StoreFlowResult {
  requestType: StoreRequest['type'];
  outcome: StoreOutcome;
}

export interface StoreFlow {
  runningType: StoreRequest['type'] | null;
  /** Null before the first request and while one is running. */
  result: StoreFlowResult | null;
  /** Never rejects. */
  runRequest(request: StoreRequest): Promise<StoreFlowResult>;
}

async function callStore(billing: BillingGateway, request: StoreRequest): Promise<StoreResult> {
  switch (request.type) {
    case 'purchase':
      return billing.purchase(request.plan, request.userId);
    case 'restore':
      return billing.restore();
    case 'verification':
      return { status: 'completed', entitlements: await billing.getEntitlements() };
  }
}

/** `source` names the feature or screen in the analytics events. */
export function useStoreFlow(source: string): StoreFlow {
  const runtime = useRuntime();
  const { billing } = useServices();

  async function resolveOutcome(request: StoreRequest): Promise<StoreOutcome> {
    const result = await callStore(billing, request).catch(() => null);
    if (result === null) {
      return request.type === 'verification' ? 'unverified' : 'failed';
    }
    if (result.status !== 'completed') {
      return result.status;
    }
    const outcome = await verifyEntitlements(runtime, billing, result.entitlements);
    // A store can answer a purchase with an old transaction that has expired.
    return outcome === 'not-found' && request.type === 'purchase' ? 'failed' : outcome;
  }

  const { data, variables, isPending, mutateAsync } = useMutation({
    mutationKey: STORE_FLOW_KEY,
    async mutationFn(request: StoreRequest): Promise<StoreFlowResult> {
      const properties = { source, ...(request.type === 'purchase' && { plan: request.plan }) };
      runtime.analytics.track(`${request.type}_started`, properties);
      const outcome = await resolveOutcome(request);
      runtime.analytics.track(`${request.type}_ended`, { ...properties, outcome });
      return { requestType: request.type, outcome };
    },
  });
  return {
    runningType: isPending ? variables.type : null,
    result: data ?? null,
    runRequest: mutateAsync,
  };
}
