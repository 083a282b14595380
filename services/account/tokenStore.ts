import { z } from 'zod';

import { parseStoredJson } from '../storage/storedJson';

const storedTokensSchema = z.object({
  token: z.string().nullable(),
  /** Sessions that have ended on this phone, but not yet on the server. */
  signedOutTokens: z.array(z.string()),
});
export type StoredTokens = z.infer<typeof storedTokensSchema>;

const NO_TOKENS: StoredTokens = { token: null, signedOutTokens: [] };

export interface TokenStore {
  loadTokens(): Promise<StoredTokens>;
  saveTokens(tokens: StoredTokens): Promise<void>;
}

export function parseStoredTokens(text: string | null): StoredTokens {
  return parseStoredJson(text, storedTokensSchema) ?? NO_TOKENS;
}
