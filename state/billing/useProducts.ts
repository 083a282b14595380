import { SECOND_MS } from '@nordet/core/time/durations';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import pTimeout from 'p-timeout';

import type { Product } from '../../services/billing/billingGateway';
import { useServices } from '../runtime/runtimeContext';

const STORE_TIMEOUT_MS = 10 * SECOND_MS;

export function useProducts(): UseQueryResult<Product[]> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['products'],
    queryFn: () => pTimeout(billing.getProducts(), { milliseconds: STORE_TIMEOUT_MS }),
  });
}
