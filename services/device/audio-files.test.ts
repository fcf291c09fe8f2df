import { createAudioFiles } from './audio-files';

/** The size of each file, by URI. */
const mockSizes = new Map<string, number>();
const mockDownload = jest.fn();

jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    get name() {
      return this.uri.split('/').at(-1);
    }
    get size() {
      return mockSizes.get(this.uri);
    }
    get exists() {
      return this.list().length > 0;
    }
    list() {
      const uris = [...mockSizes.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
      return uris.map((uri) => new Entry(uri));
    }
    create() {}
    delete() {
      this.list().forEach(({ uri }) => mockSizes.delete(uri));
    }
    async move(destination) {
      mockSizes.set(destination.uri, this.size);
      this.delete();
    }
    static createDownloadTask(...taskArguments) {
      return { downloadAsync: () => mockDownload(...taskArguments), release() {} };
    }
  }
  return { File: Entry, Directory: Entry, Paths: { document: 'document', cache: 'cache' } };
});

const SOURCE = { url: 'https://example.com/gate.m4a', headers: { Authorization: 'Bearer token' } };

/** Leaves a partial file, as Android does. */
function interruptNextDownload() {
  mockDownload.mockImplementationOnce(async (_url, file) => {
    mockSizes.set(file.uri, 10);
    throw new Error('Connection reset');
  });
}

beforeEach(() => {
  mockSizes.clear();
  mockDownload.mockReset().mockImplementation(async (_url, file) => {
    mockSizes.set(file.uri, 2000);
    return file;
  });
});

it('lists a completed download with its size', async () => {
  const audioFiles = createAudioFiles();

  await audioFiles.download('mei', 'gate.m4a', SOURCE);

  expect(await audioFiles.list('mei')).toEqual([
    { fileName: 'gate.m4a', uri: 'document/audio/mei/gate.m4a', sizeBytes: 2000 },
  ]);
});

it('does not list an interrupted download', async () => {
  const audioFiles = createAudioFiles();
  interruptNextDownload();

  await expect(audioFiles.download('mei', 'gate.m4a', SOURCE)).rejects.toThrow('Connection reset');

  expect(await audioFiles.list('mei')).toEqual([]);
});

it('keeps the stored file when its replacement is interrupted', async () => {
  const audioFiles = createAudioFiles();
  await audioFiles.download('mei', 'gate.m4a', SOURCE);
  interruptNextDownload();

  await expect(audioFiles.download('mei', 'gate.m4a', SOURCE)).rejects.toThrow('Connection reset');

  expect(await audioFiles.list('mei')).toMatchObject([{ sizeBytes: 2000 }]);
});

it('shares one request between concurrent downloads of a file', async () => {
  const audioFiles = createAudioFiles();

  await Promise.all([1, 2].map(() => audioFiles.download('mei', 'gate.m4a', SOURCE)));

  expect(mockDownload.mock.calls).toMatchObject([[SOURCE.url, {}, { headers: SOURCE.headers }]]);
});

it('downloads in a foreground session, which fails when the connection is lost', async () => {
  await createAudioFiles().download('mei', 'gate.m4a', SOURCE);

  expect(mockDownload.mock.calls[0][2]).toMatchObject({ sessionType: 'foreground' });
});

it("deletes one user's complete and partial files, and no other user's", async () => {
  const audioFiles = createAudioFiles();
  await audioFiles.download('mei', 'gate.m4a', SOURCE);
  await audioFiles.download('tao', 'gate.m4a', SOURCE);
  interruptNextDownload();
  await expect(audioFiles.download('mei', 'cat.m4a', SOURCE)).rejects.toThrow('Connection reset');

  await audioFiles.deleteAll('mei');

  expect([...mockSizes.keys()]).toEqual(['document/audio/tao/gate.m4a']);
});
