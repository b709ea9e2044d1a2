/** `subscribe(listener)` gives a function that stops listening. */
export function createSignal() {
  const listeners = new Set();
  return {
    announce: (news) => listeners.forEach((listener) => listener(news)),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
