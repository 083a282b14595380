import {
  applyAccountChanges,
  mergeAccountChanges,
  type Account,
  type AccountChanges,
} from '@nordet/core/account/account';
import type { Tier } from '@nordet/core/account/tier';
import { createStore, type StoreApi } from 'zustand';

import {
  deleteStoredAccount,
  loadStoredAccount,
  saveStoredAccount,
  type StoredAccount,
} from '../../services/account/accountStorage';
import type { TokenStore } from '../../services/account/tokenStore';

interface Session extends StoredAccount {
  token: string;
}

interface SessionState {
  session: Session | null;
  /** The next sync ends these sessions on the server, which unregisters the device. */
  signedOutTokens: string[];
  /** True from when the session ends without the user asking until the next sign-in or launch. */
  isSessionLost: boolean;
}

/** A change applies at once, and its promise rejects if it cannot be stored. */
export interface AccountState extends SessionState {
  /** Applies only once it is stored. */
  startSession(session: Session): Promise<void>;
  /** Never rejects: a session that stays in storage gets a 401 at the next launch. */
  endSession(reason: 'sign-out' | 'deletion' | 'unauthorized'): Promise<void>;
  /** Ends the session if `token` is its token. An earlier session's token changes nothing. */
  handleUnauthorized(token: string): void;
  removeSignedOutToken(token: string): Promise<void>;
  addPendingChanges(changes: AccountChanges): Promise<void>;
  /** Takes the server's `account`, which includes the pending changes of `syncedSession`. */
  confirmSync(syncedSession: Session, account: Account): Promise<void>;
}

const LOST_SESSION_STATE: SessionState = {
  session: null,
  signedOutTokens: [],
  isSessionLost: true,
};

export function selectTier({ session }: AccountState): Tier {
  return session?.account.user.tier ?? 'free';
}

export function selectConsentingToken({ session }: AccountState): string | null {
  const account = session && applyAccountChanges(session.account, session.pendingChanges);
  return session && account?.user.analyticsConsent ? session.token : null;
}

async function loadSessionState(tokenStore: TokenStore): Promise<SessionState> {
  const [{ token, signedOutTokens }, storedAccount] = await Promise.all([
    tokenStore.loadTokens(),
    loadStoredAccount(),
  ]);
  // A backup restores the account without its token.
  if (token === null) {
    await deleteStoredAccount();
    return { session: null, signedOutTokens, isSessionLost: storedAccount !== null };
  }
  // The iOS keychain outlives an uninstall.
  if (storedAccount === null) {
    return { session: null, signedOutTokens: [...signedOutTokens, token], isSessionLost: false };
  }
  return { session: { ...storedAccount, token }, signedOutTokens, isSessionLost: false };
}

export async function loadAccountStore(tokenStore: TokenStore): Promise<StoreApi<AccountState>> {
  // An unreadable keychain must not keep the user from the weather.
  const initialState = await loadSessionState(tokenStore).catch(() => LOST_SESSION_STATE);

  return createStore<AccountState>((set, get) => {
    function saveTokens(): Promise<void> {
      const { session, signedOutTokens } = get();
      return tokenStore.saveTokens({ token: session?.token ?? null, signedOutTokens });
    }

    function updateSession(session: Session): Promise<void> {
      set({ session });
      return saveStoredAccount(session);
    }

    return {
      ...initialState,
      async startSession(session) {
        await tokenStore.saveTokens({
          token: session.token,
          signedOutTokens: get().signedOutTokens,
        });
        await saveStoredAccount(session);
        set({ session, isSessionLost: false });
      },
      async endSession(reason) {
        const { session, signedOutTokens } = get();
        const unrevokedTokens = session && reason === 'sign-out' ? [session.token] : [];
        set({
          session: null,
          signedOutTokens: [...signedOutTokens, ...unrevokedTokens],
          isSessionLost: reason === 'unauthorized',
        });
        await Promise.all([saveTokens(), deleteStoredAccount()]).catch((error) =>
          console.warn('Failed to delete the stored session', error),
        );
      },
      handleUnauthorized(token) {
        if (get().session?.token === token) {
          void get().endSession('unauthorized');
        }
      },
      removeSignedOutToken(token) {
        set({ signedOutTokens: get().signedOutTokens.filter((candidate) => candidate !== token) });
        return saveTokens();
      },
      async addPendingChanges(changes) {
        const { session } = get();
        if (session !== null) {
          await updateSession({
            ...session,
            pendingChanges: mergeAccountChanges(session.pendingChanges, changes),
          });
        }
      },
      async confirmSync(syncedSession, account) {
        const { session } = get();
        if (session?.token === syncedSession.token) {
          const hasNewerChanges = session.pendingChanges !== syncedSession.pendingChanges;
          await updateSession({
            ...session,
            account,
            pendingChanges: hasNewerChanges ? session.pendingChanges : {},
          });
        }
      },
    };
  });
}
