/* eslint-env jest, node */
// The phone's files in memory, with its document picker and share sheet.

jest.mock('@dr.pogodin/react-native-fs', () => {
  const files = new Map();
  const plain = path => path.replace('file://', '');
  const stored = path => {
    if (!files.has(plain(path))) {
      throw new Error(`ENOENT: ${path}`);
    }
    return files.get(plain(path));
  };
  return {
    files,
    CachesDirectoryPath: '/cache',
    mkdir: async () => {},
    stat: async path => ({size: stored(path).length}),
    writeFile: async (path, text, encoding) =>
      void files.set(plain(path), Buffer.from(text, encoding)),
    appendFile: jest.fn(async (path, text, encoding) => {
      const added = Buffer.from(text, encoding);
      files.set(plain(path), Buffer.concat([stored(path), added]));
    }),
    read: async (path, length, position, encoding) =>
      stored(path).toString(encoding, position, position + length),
    unlink: async path =>
      [...files.keys()]
        .filter(key => key === plain(path) || key.startsWith(`${plain(path)}/`))
        .forEach(key => files.delete(key)),
  };
});

jest.mock('@react-native-documents/picker', () => ({
  types: {allFiles: '*/*'},
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  pick: jest.fn(() => Promise.reject({code: 'OPERATION_CANCELED'})),
  // Like the real one, it resolves even when the copy fails.
  async keepLocalCopy({files: [{uri, fileName}]}) {
    const {files} = require('@dr.pogodin/react-native-fs');
    if (!files.has(uri)) {
      return [{status: 'error', copyError: 'not downloaded'}];
    }
    files.set(`/cache/${fileName}`, files.get(uri));
    return [{status: 'success', localUri: `file:///cache/${fileName}`}];
  },
}));

jest.mock('react-native-share', () => ({open: jest.fn(async () => ({}))}));
