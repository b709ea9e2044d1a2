import { createQueue } from "../services/queue";

/**
 * Runs jobs one at a time. A read that `goesFirst` passes the reads that are waiting, but never a
 * write, so every read sees exactly the writes that were asked for before it.
 */
export function createTurns() {
  const enqueue = createQueue();
  let sinceLastWrite = [];

  return {
    read(job, { goesFirst = false } = {}) {
      const waiting = sinceLastWrite;
      return new Promise((resolve, reject) => {
        const run = () => Promise.resolve().then(job).then(resolve, reject);
        if (goesFirst) waiting.unshift(run);
        else waiting.push(run);
        // Each read adds a turn, which goes to whichever is first by then.
        enqueue(() => waiting.shift()());
      });
    },

    write(job) {
      sinceLastWrite = [];
      return enqueue(job);
    },
  };
}
