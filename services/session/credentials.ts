import {refreshSession} from '../../models/api/accounts';
import {Refusal} from '../../models/api/refusal';
import {createApi, type Credentials} from '../api';
import {callChecked} from '../api/checked';

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

/** Renews one at a time. Only our server's own "no" ends the session. */
export function createCredentials(
  address: string,
  tokens: Tokens,
  onEnded: (refusal: Refusal) => void,
): Credentials {
  const api = createApi({address});
  let {accessToken} = tokens;
  let renewing: Promise<void> | undefined;

  async function refresh() {
    try {
      ({accessToken} = await callChecked(api, refreshSession, {
        refreshToken: tokens.refreshToken,
      }));
    } catch (error) {
      if (error instanceof Refusal && error.body.status === 401) {
        onEnded(error);
      }
      throw error;
    } finally {
      renewing = undefined;
    }
  }

  return {
    accessToken: () => accessToken,
    renew: async stale =>
      stale === accessToken ? (renewing ??= refresh()) : undefined,
  };
}
