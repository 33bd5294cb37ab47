import {Readable} from 'node:stream';
import {AwsV4Signer} from 'aws4fetch';
import {XMLParser} from 'fast-xml-parser';
import type {MediaStore} from '.';

interface Credentials {
  accessKeyId: string;
  secretAccessKey: string;
  region: string;
}

interface Listing {
  Contents?: {Key: string; Size: string}[];
  IsTruncated: string;
  NextContinuationToken: string;
}

const listings = new XMLParser({
  parseTagValue: false,
  isArray: name => name === 'Contents',
});

/** `bucketUrl` is the address of the bucket, in path or host style. */
export function s3Store(
  bucketUrl: string,
  credentials: Credentials,
): MediaStore {
  async function request(
    method: string,
    path: string,
    headers?: Record<string, string>,
    body?: Readable,
  ) {
    const signed = await new AwsV4Signer({
      ...credentials,
      service: 's3',
      url: `${bucketUrl.replace(/\/+$/, '')}/${path}`,
      method,
      headers,
    }).sign();
    // To follow a redirect, fetch would keep the whole body in memory.
    return fetch(signed.url, {
      method,
      headers: signed.headers,
      body,
      duplex: 'half',
      redirect: 'error',
    });
  }

  async function textOf(response: Response) {
    const text = await response.text();
    if (!response.ok) {
      const code = /<Code>(\w+)/.exec(text)?.[1] ?? response.statusText;
      throw new Error(`The S3 store answered ${response.status} ${code}.`);
    }
    return text;
  }

  return {
    async put(key, content, bytes) {
      const headers = {'content-length': String(bytes)};
      await textOf(await request('PUT', key, headers, content));
    },
    async read(key, range) {
      const headers = range && {range: `bytes=${range.start}-${range.end}`};
      const response = await request('GET', key, headers);
      if (response.ok) {
        return Readable.fromWeb(response.body!);
      }
      await (response.status === 404 ? response.text() : textOf(response));
      return undefined;
    },
    async delete(key) {
      await textOf(await request('DELETE', key));
    },
    async *list() {
      const query = new URLSearchParams({'list-type': '2'});
      for (let hasMore = true; hasMore;) {
        const xml = await textOf(await request('GET', `?${query}`));
        const page: Listing = listings.parse(xml).ListBucketResult;
        for (const {Key, Size} of page.Contents ?? []) {
          yield {key: Key, bytes: Number(Size)};
        }
        hasMore = page.IsTruncated === 'true';
        query.set('continuation-token', page.NextContinuationToken);
      }
    },
  };
}
