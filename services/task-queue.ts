/** Runs asynchronous tasks one at a time, in the order in which they were added. */
export class TaskQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  run<T>(task: () => Promise<T>): Promise<T> {
    // A failure belongs to the caller of the failed task, so the next task starts either way.
    const result = this.lastTask.then(task, task);
    this.lastTask = result;
    return result;
  }
}
