export function sumOf(list, valueOf) {
  let total = 0;
  for (let i = 0; i < list.length; i++) total += valueOf(list[i]);
  return total;
}

export function groupBy(list, keyOf) {
  const groups = new Map();
  for (const item of list) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Code-unit order, which is the order in time for dates and never depends on a locale. */
export const compareText = (a, b) => (a < b ? -1 : a > b ? 1 : 0);

/** 1, 2, … `most`. */
export const upTo = (most) => Array.from({ length: Math.max(0, most) }, (_, index) => index + 1);
