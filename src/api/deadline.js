/** Gives up on `work` after `ms`, and tells it so through the signal. */
export function withDeadline(ms, work, errorOf = () => new Error(`No answer in ${ms} ms`)) {
  const controller = new AbortController();
  let timer;
  const late = new Promise((_, reject) => {
    timer = setTimeout(() => {
      controller.abort();
      reject(errorOf());
    }, ms);
  });
  return Promise.race([(async () => work(controller.signal))(), late]).finally(() =>
    clearTimeout(timer),
  );
}
