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
      let start;
      const result = new Promise((resolve) => (start = resolve)).then(job);
      waiting.splice(goesFirst ? 0 : waiting.length, 0, { start, result });
      // Each read adds a turn, which goes to whichever is first by then. Its caller has any error.
      enqueue(() => {
        const next = waiting.shift();
        next.start();
        return next.result.catch(() => {});
      });
      return result;
    },

    write(job) {
      sinceLastWrite = [];
      return enqueue(job);
    },
  };
}
