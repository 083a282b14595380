import {
  receiptResultSchema,
  type Receipt,
  type ReceiptResult,
} from '@nordet/core/billing/receipt';

import type { ApiClient } from '../api/apiClient';

export function postReceipt(sessionApi: ApiClient, body: Receipt): Promise<ReceiptResult> {
  return sessionApi.sendRequest({
    method: 'POST',
    path: '/purchases/restore',
    body,
    responseSchema: receiptResultSchema,
  });
}
