import { backCountedBy, MEASURES } from "../pay/index.js";

const earns = (back) =>
  back.yen + back.rateBp + back.points + back.tiers.length + back.prices.length > 0 ||
  back.outsideSales;

/** The backs worth a count: those that pay, those that another rule counts, and any among `items`. */
export function backsInUse({ time, share, backs, adjustments }, items) {
  const measures = [
    time.slideBy,
    share.tierBy,
    ...backs.map((back) => back.tierBy),
    ...adjustments.map((adjustment) => adjustment.by),
  ];
  const counted = new Set([
    ...measures.map((key) => MEASURES[key]?.backId ?? backCountedBy(key)),
    ...(time.early?.waivedBy ?? []),
    ...items.map((item) => item.backId),
  ]);
  return backs.filter((back) => earns(back) || counted.has(back.id));
}
