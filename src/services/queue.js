/** Runs jobs one at a time, in the order asked. A job that fails doesn't stop the next. */
export function createQueue() {
  let last = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = result.catch(() => {});
    return result;
  };
}
