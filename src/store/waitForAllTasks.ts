/** Like Promise.all, but rejects only after every task has settled. */
export async function waitForAllTasks(tasks: (Promise<void> | undefined)[]): Promise<void> {
  await Promise.allSettled(tasks);
  await Promise.all(tasks);
}
