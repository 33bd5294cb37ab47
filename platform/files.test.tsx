import {appendFile, files} from '@dr.pogodin/react-native-fs';
import {pick} from '@react-native-documents/picker';
import Share from 'react-native-share';
import {createOutgoingFile, pickFiles} from './files';

beforeEach(() => files.clear());

test('picked files are read in pieces, and a failed copy fails alone', async () => {
  expect(await pickFiles()).toBeUndefined();
  files.set('content://a', Buffer.from('<uddf/>'));
  pick.mockResolvedValueOnce([
    {uri: 'content://in-the-cloud', name: 'cloud.uddf'},
    {uri: 'content://a', name: 'Mes plongées 100%.uddf'},
  ]);
  const picked = await pickFiles();
  const [absent, present] = picked.files;
  await expect(absent.read(0, 1)).rejects.toThrow('not downloaded');
  expect(present).toMatchObject({name: 'Mes plongées 100%.uddf', size: 7});
  expect(String(Buffer.from(await present.read(1, 4)))).toBe('uddf');
  await picked.release();
  expect([...files.keys()]).toEqual(['content://a']);
});

test('an outgoing file is UTF-8 in the cache, and replaces the one before', async () => {
  await createOutgoingFile('old.uddf');
  const file = await createOutgoingFile('new.uddf');
  await file.append('é');
  await file.append('🐢');
  expect(await file.finish()).toBe(6);
  await file.share();
  expect([...files.values()].map(String)).toEqual(['é🐢']);
  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({
      url: 'file:///cache/outgoing/new.uddf',
      failOnCancel: false,
    }),
  );
});

test('a write that was silently lost is noticed', async () => {
  const file = await createOutgoingFile('short.uddf');
  appendFile.mockResolvedValueOnce();
  await file.append('lost');
  await expect(file.finish()).rejects.toThrow('shorter');
});
