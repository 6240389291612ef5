import { addDays } from 'date-fns/addDays';

import type { Change } from '@/domain/change';
import { deleteAllData } from '@/features/settings/services/deleteAllData';
import { buildCategory, buildData, buildWish, NOW } from '@test/builders';
import { describeInTimeZones } from '@test/describeInTimeZones';
import { startRuntime, type TestRuntime } from '@test/fakes/startRuntime';

import { listBackups } from './automaticBackups';

function startWithWish() {
  return startRuntime(buildData({ wishes: [buildWish({ title: 'Initial' })] }));
}

function setTitle(title: string): Change {
  return (data) => ({ ...data, wishes: [buildWish({ title })] });
}

/** On each day, sets the title to `Day <dayIndex>`. */
async function changeOnDays(runtime: TestRuntime, dayIndexes: number[]) {
  for (const dayIndex of dayIndexes) {
    runtime.services.clock.now = addDays(NOW, dayIndex);
    await runtime.commitAndWait(setTitle(`Day ${dayIndex}`));
  }
}

/** Returns the wish title in each daily backup, newest first. */
async function listBackedUpTitles({ services: { documentFiles } }: TestRuntime) {
  const backups = await listBackups(documentFiles, 'daily');
  return backups.map(
    ({ file }) => JSON.parse(documentFiles.readText(`backups/${file.name}`)!).wishes[0].title,
  );
}

describe('daily backups', () => {
  it("holds the data from before the day's first change", async () => {
    const runtime = await startWithWish();
    await runtime.commitAndWait(setTitle('First'));
    await runtime.commitAndWait(setTitle('Second'));

    expect(await listBackedUpTitles(runtime)).toEqual(['Initial']);
  });

  it('writes nothing on a load or on foreground', async () => {
    const runtime = await startWithWish();
    await runtime.enterForeground();

    expect(await listBackedUpTitles(runtime)).toEqual([]);
  });

  it("does not access the backup directory after the day's first change", async () => {
    const runtime = await startWithWish();
    await runtime.commitAndWait(setTitle('First'));
    const listFiles = jest.spyOn(runtime.services.documentFiles, 'listFiles');
    await runtime.commitAndWait(setTitle('Second'));

    expect(listFiles).not.toHaveBeenCalledWith('backups');
  });

  it('writes no second backup after a restart on the same day', async () => {
    const runtime = await startWithWish();
    await runtime.commitAndWait(setTitle('First'));
    const restartedRuntime = await startRuntime(null, runtime.services);
    await restartedRuntime.commitAndWait(setTitle('Second'));

    expect(await listBackedUpTitles(runtime)).toEqual(['Initial']);
  });

  it('keeps the last seven', async () => {
    const runtime = await startWithWish();
    await changeOnDays(runtime, [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11]);

    expect(await listBackedUpTitles(runtime)).toEqual(
      [10, 9, 8, 7, 6, 5, 4].map((day) => `Day ${day}`),
    );
  });

  it('keeps the new backup after the clock was set back', async () => {
    const runtime = await startWithWish();
    await changeOnDays(runtime, [101, 102, 103, 104, 105, 106, 107, 1]);

    expect((await listBackedUpTitles(runtime))[0]).toBe('Day 107');
  });

  it('prunes nothing when the write fails', async () => {
    const runtime = await startWithWish();
    await changeOnDays(runtime, [1, 2, 3, 4, 5, 6, 7]);
    const expectedTitles = await listBackedUpTitles(runtime);
    runtime.services.documentFiles.failures.failAlways('writeFile');
    await changeOnDays(runtime, [8]);

    expect(await listBackedUpTitles(runtime)).toEqual(expectedTitles);
  });

  it("retries a failed write with the data from before the day's first change", async () => {
    const runtime = await startWithWish();
    runtime.services.documentFiles.failures.failAlways('writeFile');
    await runtime.commitAndWait(setTitle('First'));
    runtime.services.documentFiles.failures.clearFailures();
    await runtime.commitAndWait(setTitle('Second'));

    expect(await listBackedUpTitles(runtime)).toEqual(['Initial']);
  });

  it('does not retry a failed write after Delete all data', async () => {
    const runtime = await startWithWish();
    runtime.services.documentFiles.failures.failAlways('writeFile');
    await runtime.commitAndWait(setTitle('First'));
    runtime.services.documentFiles.failures.clearFailures();
    await deleteAllData(runtime);
    await runtime.commitAndWait(setTitle('Second'));

    expect(await listBackedUpTitles(runtime)).toEqual([]);
  });

  it('never backs up data without wishes', async () => {
    const runtime = await startWithWish();
    await runtime.commitAndWait(() => buildData({ categories: [buildCategory()] }));
    await changeOnDays(runtime, [1]);

    expect(await listBackedUpTitles(runtime)).toEqual(['Initial']);
  });

  it('lists the time and the wish count', async () => {
    const runtime = await startWithWish();
    await runtime.commitAndWait(setTitle('First'));

    expect(await listBackups(runtime.services.documentFiles, 'daily')).toMatchObject([
      { createdAt: NOW, wishCount: 1 },
    ]);
  });

  it('ignores other files in the backup directory', async () => {
    const runtime = await startWithWish();
    await runtime.services.documentFiles.writeFile('backups/.DS_Store', '');
    await runtime.commitAndWait(setTitle('First'));

    expect(await listBackedUpTitles(runtime)).toEqual(['Initial']);
  });
});

describeInTimeZones('the day of a daily backup', () => {
  it('starts at local midnight', async () => {
    const runtime = await startWithWish();
    runtime.services.clock.now = new Date(2027, 5, 30, 23, 59);
    await runtime.commitAndWait(setTitle('Evening'));
    runtime.services.clock.now = new Date(2027, 6, 1, 0, 1);
    await runtime.commitAndWait(setTitle('Morning'));

    expect(await listBackedUpTitles(runtime)).toEqual(['Evening', 'Initial']);
  });
});
