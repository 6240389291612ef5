import { Directory, File, Paths } from 'expo-file-system';

import { createFile, listFilePaths, resetFileSystem } from '@test/expoMocks/fileSystem';

import { createFileStore } from './createFileStore';

const root = Paths.document;
let store;

function readText(path) {
  return new File(root, path).textSync();
}

/** File.write is not atomic: a full disk leaves a prefix of the content. */
function failNextWrite() {
  const writeContent = File.prototype.write;
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (content) {
    writeContent.call(this, content.slice(0, 1));
    throw new Error('ENOSPC');
  });
}

beforeEach(() => {
  resetFileSystem();
  store = createFileStore(root);
});

afterEach(() => jest.restoreAllMocks());

describe('writeFile', () => {
  it('creates the parent directories', async () => {
    await store.writeFile('a/b/c.json', '京都');

    expect(readText('a/b/c.json')).toBe('京都');
  });

  it('replaces an existing file', async () => {
    createFile(root, 'a/b.json', 'old content');

    await store.writeFile('a/b.json', 'new');

    expect(readText('a/b.json')).toBe('new');
  });

  it('keeps the old content when the write fails', async () => {
    createFile(root, 'a.json', 'old');
    failNextWrite();

    await expect(store.writeFile('a.json', 'new')).rejects.toThrow('ENOSPC');

    expect(readText('a.json')).toBe('old');
  });

  it('leaves no file when the write fails', async () => {
    failNextWrite();

    await expect(store.writeFile('a.json', 'new')).rejects.toThrow('ENOSPC');

    expect(listFilePaths(root)).toEqual([]);
  });

  it('leaves no file when the move fails', async () => {
    jest.spyOn(File.prototype, 'move').mockRejectedValueOnce(new Error('EIO'));

    await expect(store.writeFile('a.json', 'new')).rejects.toThrow('EIO');

    expect(listFilePaths(root)).toEqual([]);
  });

  it('keeps concurrent writes separate', async () => {
    await Promise.all([store.writeFile('a.json', 'A'), store.writeFile('b.json', 'B')]);

    expect([readText('a.json'), readText('b.json')]).toEqual(['A', 'B']);
  });
});

describe('streamFile', () => {
  it('concatenates the chunks', async () => {
    await store.streamFile('a.zip', async (appendBytes) => {
      appendBytes(Uint8Array.of(1, 2));
      appendBytes(Uint8Array.of(3));
    });

    expect(new File(root, 'a.zip').bytesSync()).toEqual(Uint8Array.of(1, 2, 3));
  });

  it('does not create path until the last chunk is written', async () => {
    let fileDuringWrite;

    await store.streamFile('a.zip', async (appendBytes) => {
      appendBytes(Uint8Array.of(1));
      fileDuringWrite = await store.openFile('a.zip');
    });

    expect(fileDuringWrite).toBeNull();
  });

  it('leaves no file when writeChunks rejects', async () => {
    const result = store.streamFile('a.zip', async (appendBytes) => {
      appendBytes(Uint8Array.of(1));
      throw new Error('EIO');
    });

    await expect(result).rejects.toThrow('EIO');
    expect(listFilePaths(root)).toEqual([]);
  });

  it('leaves no file after a restart that interrupted the write', () => {
    store.streamFile('a.zip', () => new Promise(() => {}));

    createFileStore(root);

    expect(listFilePaths(root)).toEqual([]);
  });
});

describe('openFile', () => {
  beforeEach(() => store.writeFile('a/b.bin', Uint8Array.of(10, 11, 12, 13)));

  it('returns name and byteCount', async () => {
    expect(await store.openFile('a/b.bin')).toMatchObject({ name: 'b.bin', byteCount: 4 });
  });

  it.each([
    [1, 2, [11, 12]],
    [3, 5, [13]],
    [4, 1, []],
  ])('reads offset %i and length %i as %j', async (offset, length, expectedBytes) => {
    const file = await store.openFile('a/b.bin');

    expect([...(await file.readBytes(offset, length))]).toEqual(expectedBytes);
  });

  it('returns null for a missing file', async () => {
    expect(await store.openFile('a/missing.bin')).toBeNull();
  });
});

describe('resolveUri', () => {
  it('resolves a stored path after the document directory has moved', async () => {
    const oldRoot = new Directory(root, 'old-container');
    const newRoot = new Directory(root, 'new-container');
    await createFileStore(oldRoot).writeFile('images/a.jpg', 'pixels');
    const movedFile = createFile(newRoot, 'images/a.jpg');
    await new File(oldRoot, 'images/a.jpg').move(movedFile, { overwrite: true });

    const uri = createFileStore(newRoot).resolveUri('images/a.jpg');

    expect(new File(uri).textSync()).toBe('pixels');
  });
});

describe('listFiles', () => {
  it('returns only the files directly in directoryPath', async () => {
    ['a/1.jpg', 'a/nested/2.jpg', 'b/3.jpg'].forEach((path) => createFile(root, path));

    expect(await store.listFiles('a')).toEqual(['1.jpg']);
  });

  it('returns no names for a missing directory', async () => {
    expect(await store.listFiles('missing')).toEqual([]);
  });
});

describe('deletePath', () => {
  it.each([
    ['a file', 'a/1.jpg', ['a/2.jpg', 'b/3.jpg']],
    ['a directory with its contents', 'a', ['b/3.jpg']],
    ['nothing for a missing path', 'c', ['a/1.jpg', 'a/2.jpg', 'b/3.jpg']],
  ])('deletes %s', async (_description, deletedPath, expectedPaths) => {
    ['a/1.jpg', 'a/2.jpg', 'b/3.jpg'].forEach((path) => createFile(root, path));

    await store.deletePath(deletedPath);

    expect(listFilePaths(root)).toEqual(expectedPaths);
  });
});
