/** Runs tasks in the order in which they were added, except that adjacent reads overlap. */
export class ReadWriteLock {
  private lastWrite: Promise<unknown> = Promise.resolve();
  private readonly activeReads = new Set<Promise<unknown>>();

  runRead<T>(task: () => Promise<T>): Promise<T> {
    // A failed write belongs to its own caller, so the read starts either way.
    const read = this.lastWrite.then(task, task);
    this.activeReads.add(read);
    return read.finally(() => this.activeReads.delete(read));
  }

  runWrite<T>(task: () => Promise<T>): Promise<T> {
    const write = Promise.allSettled([this.lastWrite, ...this.activeReads]).then(task);
    this.lastWrite = write;
    return write;
  }
}
