import {PassThrough} from 'node:stream';
import {setImmediate} from 'node:timers/promises';
import {
  exportFileName,
  writeUddf,
  type ExportSource,
} from '../../formats/uddf/writer';
import {exportLogbook} from '../../models/api/export';
import {Refusal} from '../../models/api/refusal';
import {readAccount} from '../accounts/queries';
import type {Feature} from '../context';
import {readLogbook, readProfiles, readSitePositions} from './queries';

/** Writes no faster than the client reads, and stops when it leaves. */
function streamOf(source: ExportSource) {
  const stream = new PassThrough();
  let abandon = (_: Error) => {};
  stream.once('close', () => abandon(new Error('the client left')));
  const write = (text: string) =>
    new Promise<void>((resolve, reject) => {
      abandon = reject;
      stream.write(text, error => (error ? reject(error) : resolve()));
    });
  // A failure breaks the connection, so a partial file never looks whole.
  writeUddf(source, {write, pause: () => setImmediate()}).then(
    () => stream.end(),
    error => stream.destroy(error),
  );
  return stream;
}

export const exportFeature: Feature = {
  serve({db, now}, router) {
    router.account(
      exportLogbook,
      async ({input, diverId, reply}) => {
        const {dives, gear, missingProfiles} = await readLogbook(db, diverId);
        if (missingProfiles && !input.withoutMissingProfiles) {
          throw new Refusal(
            409,
            'profilesMissing',
            `The server lacks ${missingProfiles} dive profiles. Sync the device that holds them, or add withoutMissingProfiles=true.`,
          );
        }
        const sitePositions = await readSitePositions(db, diverId);
        const account = await readAccount(db, diverId);
        const name = exportFileName(new Date(now()).toISOString().slice(0, 10));
        reply
          .type('application/xml; charset=utf-8')
          .header('content-disposition', `attachment; filename="${name}"`)
          .header('x-dive-count', dives.length);
        return streamOf({
          dives,
          gear,
          sitePositions,
          ownerName: account.profile?.displayName,
          loadProfiles: batch => readProfiles(db, diverId, batch),
          now: now(),
        });
      },
      {raw: {produces: 'application/xml'}},
    );
  },
};
