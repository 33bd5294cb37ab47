import {existsSync, readFileSync, readdirSync} from 'node:fs';
import {join} from 'node:path';
import PostalMime from 'postal-mime';
import {eventually} from './eventually';

/** The messages to an address in a server's outbox, oldest first. */
export async function mailTo(dataDir: string, address: string) {
  const folder = join(dataDir, 'outbox');
  const files = existsSync(folder)
    ? readdirSync(folder).filter(name => name.endsWith('.eml'))
    : [];
  const messages = await Promise.all(
    files
      .sort()
      .map(name => PostalMime.parse(readFileSync(join(folder, name), 'utf8'))),
  );
  return messages.filter(({to}) =>
    to?.some(mailbox => mailbox.address === address),
  );
}

/** Waits for the newest link to `path` that was mailed to an address. */
export const mailedLink = (dataDir: string, address: string, path: string) =>
  eventually(async () => {
    const link = (await mailTo(dataDir, address))
      .flatMap(({text}) => text?.match(/https?:\/\/\S+/g) ?? [])
      .map(found => new URL(found))
      .findLast(url => url.pathname === path);
    if (!link) {
      throw new Error(`No link to ${path} was mailed to ${address}`);
    }
    return link;
  });
