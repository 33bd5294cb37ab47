import {issueMediaPass, MEDIA_PASS} from '../../models/api/media';
import type {MediaSize} from '../../models/media';
import {HOUR} from '../../models/time';
import type {Api} from '../api';
import {endpointQuery} from '../queries';

export const mediaPassQuery = (api: Api) => ({
  ...endpointQuery(api, issueMediaPass, {}),
  staleTime: HOUR,
  gcTime: Infinity,
});

/** For an image or a player. A browser ignores the header, and has the cookie. */
export const remoteSource = (
  {address}: Api,
  pass: string,
  id: string,
  size: MediaSize,
) => ({
  uri: `${address}/api/media/${id}/${size}`,
  headers: {[MEDIA_PASS]: pass},
});
