/** A small seeded generator (a 32-bit xorshift), so that every run sees the same records. */
export function seeded(seed) {
  let state = Math.imul(seed + 1, 2654435761) || 1;
  const next = () => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 0) / 2 ** 32;
  };
  const int = (min, max) => min + Math.floor(next() * (max - min + 1));
  const hex = (length) => Array.from({ length }, () => int(0, 15).toString(16)).join("");
  return {
    int,
    chance: (probability) => next() < probability,
    pick: (list) => list[int(0, list.length - 1)],
    shuffle: (list) =>
      list
        .map((item) => [next(), item])
        .sort((a, b) => a[0] - b[0])
        .map(([, item]) => item),
    id: () => [8, 4, 4, 4, 12].map(hex).join("-"),
  };
}
