import range from 'lodash/range';

import { exportBytes, ignoreProgress, readValidContent } from '@test/backup/backupFixtures';
import { buildData, buildWish } from '@test/builders';
import { createReadableFile } from '@test/fakes/createFakeFileStore';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { startRuntime } from '@test/fakes/startRuntime';

import { writeArchive } from './writeArchive';
import { applyImport } from '../applyImport';

const PHOTO_COUNT = 500;
const PHOTO_BYTES = new Uint8Array(10_000);
const DATA = buildData({
  wishes: range(PHOTO_COUNT / 5).map((wishIndex) =>
    buildWish({
      id: `wish-${wishIndex}`,
      images: range(5).map((index) => `images/${wishIndex}-${index}.jpg`),
    }),
  ),
});
const ALTERNATING_EVENTS = range(PHOTO_COUNT).flatMap(() => ['read', 'write']);

function createServices() {
  const services = createFakeServices();
  for (const path of DATA.wishes.flatMap((wish) => wish.images))
    services.documentFiles.files.set(path, PHOTO_BYTES);
  return services;
}

async function createZipFile(onRead: (length: number) => void) {
  const file = createReadableFile('backup.zip', await exportBytes(DATA, 'zip', createServices()));
  const readBytes = (offset: number, length: number) => {
    onRead(length);
    return file.readBytes(offset, length);
  };
  return { ...file, readBytes };
}

describe('a ZIP of 500 photos', () => {
  it('is written with each photo appended before the next is read', async () => {
    const services = createServices();
    const events: string[] = [];
    const { openFile } = services.documentFiles;
    services.documentFiles.openFile = (path) => {
      events.push('read');
      return openFile(path);
    };
    const appendBytes = (bytes: Uint8Array) => {
      if (bytes.length === PHOTO_BYTES.length) events.push('write');
    };
    await writeArchive(services, DATA, appendBytes, ignoreProgress);

    expect(events).toEqual(ALTERNATING_EVENTS);
  });

  it('is previewed without a read larger than the search for its end record', async () => {
    const readLengths: number[] = [];
    const content = await readValidContent(
      await createZipFile((length) => readLengths.push(length)),
    );

    expect(content.photos).toHaveLength(PHOTO_COUNT);
    expect(Math.max(...readLengths)).toBe(65_557);
  });

  it('is imported with each photo written before the next is read', async () => {
    const runtime = await startRuntime();
    let events: string[] = [];
    const file = await createZipFile((length) => {
      if (length === PHOTO_BYTES.length) events.push('read');
    });
    const content = await readValidContent(file);
    events = [];
    runtime.services.documentFiles.writeFile = async (path) => {
      if (path.startsWith('images/')) events.push('write');
    };
    await applyImport(runtime, content, 'merge', ignoreProgress);
    await runtime.store.waitUntilIdle();

    expect(events).toEqual(ALTERNATING_EVENTS);
  });
});
