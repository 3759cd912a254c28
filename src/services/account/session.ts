import { v4 as createUuid } from 'uuid';
import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError, isApiError } from '../../api/api-error';
import type { ServiceContext } from '../service-context';

const TOKEN_KEY = 'session-token';

const identitySchema = z.object({ email: z.string(), accountId: z.string(), deviceId: z.string() });

export type Identity = z.infer<typeof identitySchema>;

export type SessionState =
  | { status: 'signed_out' }
  | { status: 'signed_in'; email: string }
  /** The server refused the token. Protection continues; updates need a new sign-in. */
  | { status: 'expired'; email: string };

export interface Session {
  state: StoreApi<SessionState>;
  loadSession(): Promise<void>;
  /** Identifies this installation to the server. It is random, and stable across sign-ins. */
  getInstallationId(): Promise<string>;
  /** The account and device of the last sign-in. It outlasts an expiry, but not a sign-out. */
  getIdentity(): Promise<Identity | null>;
  saveSession(token: string, identity: Identity): Promise<void>;
  /** Runs `revokeToken` like `runAuthorized`, and signs out if it succeeds. */
  endSession(revokeToken: (token: string) => Promise<unknown>): Promise<void>;
  /** Runs `operation` with the session token. A 401 expires the session and is rethrown. */
  runAuthorized<Result>(operation: (token: string) => Promise<Result>): Promise<Result>;
}

export function createSession({ platform, documents }: ServiceContext): Session {
  const { secureStore, logger } = platform;
  const state = createStore<SessionState>(() => ({ status: 'signed_out' }));
  const account = documents.openDocument({
    key: 'account',
    hasBackup: true,
    version: 1,
    schema: z.object({ installationId: z.string(), identity: identitySchema.nullable() }),
    createDefault: () => ({ installationId: createUuid(), identity: null }),
  });
  let currentToken: string | null = null;
  let isEndingSession = false;

  async function expireSession(refusedToken: string): Promise<void> {
    const session = state.getState();
    // A request that started before a new sign-in must not end the new session.
    if (refusedToken === currentToken && session.status === 'signed_in') {
      currentToken = null;
      state.setState({ status: 'expired', email: session.email }, true);
      await secureStore.removeItem(TOKEN_KEY);
    }
  }

  async function runAuthorized<Result>(
    operation: (token: string) => Promise<Result>,
  ): Promise<Result> {
    const token = currentToken;
    if (token === null) {
      throw new ApiError('unauthorized');
    }
    try {
      return await operation(token);
    } catch (error) {
      // The WebSocket can report a sign-out's own revocation before the sign-out's response arrives.
      if (isApiError(error, 'unauthorized') && !isEndingSession) {
        await expireSession(token);
      }
      throw error;
    }
  }

  return {
    state,
    runAuthorized,

    async loadSession() {
      const { identity } = await account.read();
      if (identity === null) {
        return;
      }
      const { email } = identity;
      currentToken = await secureStore.getItem(TOKEN_KEY).catch((error: unknown) => {
        // The Keystore can lose its key, for example when the screen lock is reset.
        logger.logError('Cannot read the session token', error);
        return null;
      });
      state.setState({ status: currentToken === null ? 'expired' : 'signed_in', email }, true);
    },

    // The update stores a newly generated id before the server sees it.
    getInstallationId: async () => (await account.update((value) => value)).installationId,

    getIdentity: async () => (await account.read()).identity,

    async saveSession(token, identity) {
      // In this order, a failure never leaves the new token with the previous account's identity.
      await account.update((value) => ({ ...value, identity }));
      await secureStore.setItem(TOKEN_KEY, token);
      currentToken = token;
      state.setState({ status: 'signed_in', email: identity.email }, true);
    },

    async endSession(revokeToken) {
      await runAuthorized(async (token) => {
        isEndingSession = true;
        try {
          await revokeToken(token);
          await account.update((value) => ({ ...value, identity: null }));
        } finally {
          isEndingSession = false;
        }
      });
      currentToken = null;
      state.setState({ status: 'signed_out' }, true);
      await secureStore.removeItem(TOKEN_KEY);
    },
  };
}
