import type { KeyObject } from 'node:crypto';

import {
  APIError,
  APIException,
  AppStoreServerAPIClient,
  type Environment,
  type LastTransactionsItem,
} from '@apple/app-store-server-library';
import { APPLICATION_ID } from '@nordet/core/billing/products';
import fetch, { FetchError, type Response } from 'node-fetch';

import { InvalidReceiptError } from '../receiptVerifier';

const FINAL_ERRORS = new Set<number | null>([
  APIError.INVALID_TRANSACTION_ID,
  APIError.TRANSACTION_ID_NOT_FOUND,
]);

export interface AppStoreClientOptions {
  keyId: string;
  issuerId: string;
  privateKey: KeyObject;
  timeoutMs: number;
}

function convertRequestError(error: unknown): unknown {
  if (error instanceof APIException) {
    const message = `App Store answered status=${error.httpStatusCode}, errorCode=${error.apiError}`;
    return FINAL_ERRORS.has(error.apiError) ? new InvalidReceiptError(message) : new Error(message);
  }
  // The message of a FetchError holds the URL, and so the transaction id.
  return error instanceof FetchError
    ? new Error(`App Store request failed with code=${error.code ?? error.type}`)
    : error;
}

/** Adds a timeout and a configurable origin, which the library's client lacks. */
export class AppStoreClient extends AppStoreServerAPIClient {
  private readonly timeoutMs: number;

  constructor(
    private readonly origin: string,
    environment: Environment,
    { keyId, issuerId, privateKey, timeoutMs }: AppStoreClientOptions,
  ) {
    const signingKey = privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
    super(signingKey, keyId, issuerId, APPLICATION_ID, environment);
    this.timeoutMs = timeoutMs;
  }

  protected override makeFetchRequest(
    path: string,
    query: URLSearchParams,
    method: string,
    body: string | Buffer | undefined,
    headers: Record<string, string>,
  ): Promise<Response> {
    const url = `${this.origin}${path}?${query}`;
    return fetch(url, { method, body, headers, timeout: this.timeoutMs });
  }

  /** Returns the latest transaction of each subscription of the transaction's customer. */
  async fetchLastTransactions(transactionId: string): Promise<LastTransactionsItem[]> {
    try {
      const { data = [] } = await this.getAllSubscriptionStatuses(transactionId);
      return data.flatMap(({ lastTransactions = [] }) => lastTransactions);
    } catch (error) {
      throw convertRequestError(error);
    }
  }
}
