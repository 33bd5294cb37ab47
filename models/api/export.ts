import {z} from 'zod';
import {endpoint} from './contract';

export const exportLogbook = endpoint({
  method: 'GET',
  path: '/export',
  summary: 'Stream all of your dives and gear as one UDDF 3.2.3 file',
  input: z.object({withoutMissingProfiles: z.stringbool().default(false)}),
  output: z.unknown(),
});
