import { z } from "zod";
import { parseCount } from "../input/parsers.js";
import { typed } from "../input/typed.js";
import { parseYen } from "../money/index.js";
import { sameValue, versionAt } from "../shop/versions.js";
import { backOf, isSameRow, itemRowsSchema, paysPercentage } from "./itemRows.js";
import { needsEnd, totalsAsRows } from "./nightForm.js";
import { entrySchema, shiftSchema } from "./schema.js";
import { remainderOf, totalsOfVisits } from "./totals.js";

/** The terms under which a row of the form would be saved. */
export const termsOfRow = ({ shops }, { shopId, businessDate }) =>
  versionAt(shops.find(({ id }) => id === shopId).versions, businessDate).terms;

/** Each value is read by the schema that `schemaFor` gives for it. */
const byItsOwn = (schemaFor) =>
  z.any().transform((value, context) => {
    const { data, error } = schemaFor(value).safeParse(value);
    for (const { message, path } of error?.issues ?? []) {
      context.addIssue({ code: "custom", message, path });
    }
    return data;
  });

// A row that is switched off keeps its place, for the others' errors.
const USES = z
  .array(
    z.preprocess(
      (row) => (row.used ? row : { ...row, yen: "" }),
      z.object({ deductionId: z.string(), used: z.boolean(), yen: typed("yen", null) }),
    ),
  )
  .transform((rows) => rows.filter((row) => row.used).map(({ used, ...use }) => use));

const PARSERS = { sales: parseYen, quantity: parseCount, amount: parseYen, cost: parseYen };

/** Totals include the visits, so they can't be less, and a bottle more must bring its price. */
const coverVisits = (held, backs) => (totals, context) => {
  const refuse = (path, message) => context.addIssue({ code: "custom", message, path });
  const figureOf = (row, key) => {
    const { value, error } = PARSERS[key](row[key]);
    return error ? NaN : (value ?? 0);
  };
  if (figureOf(totals, "sales") < held.sales) refuse(["sales"], `belowVisits:${held.sales}`);

  totals.items.forEach((row, index) => {
    const part = held.items.find((item) => isSameRow(item, row));
    if (!part) return;
    const beyond = (key) => figureOf(row, key) - part[key];
    const short = ["quantity", "amount", "cost"].find((key) => beyond(key) < 0);
    const back = backOf(backs, row);
    if (short) refuse(["items", index, short], `belowVisits:${part[short]}`);
    else if (beyond("quantity") === 0 && row.yen !== "")
      refuse(["items", index, "yen"], "allOnVisits");
    else if (beyond("quantity") > 0 && beyond("amount") === 0 && part.amount > 0) {
      const isUnpriced = row.yen === "" && back && paysPercentage(back, row.priceId);
      if (isUnpriced) refuse(["items", index, "amount"], "onlyVisitsPriced");
    }
  });
};

function totalsSchema(night, row, saved) {
  // Left alone they stay exactly as saved, whatever the terms have come to ask since.
  if (saved && sameValue(row.totals, totalsAsRows(night, saved))) {
    return z.any().transform(() => saved.totals);
  }
  const visits = saved?.visits ?? [];
  const { backs } = termsOfRow(night, row);
  return z
    .any()
    .superRefine(coverVisits(totalsOfVisits(visits, night), backs))
    .pipe(z.object({ sales: typed("yen", 0), items: itemRowsSchema(backs) }))
    .transform((whole) => remainderOf(whole, visits, night));
}

const SHIFT = shiftSchema(typed).extend({ uses: USES });

function shiftRowSchema(night, row) {
  const saved = night.shifts.find(({ id }) => id === row.id);
  const mustEnd = needsEnd({ ...night, date: row.businessDate }, saved);
  return SHIFT.extend({
    totals: totalsSchema(night, row, saved),
    ...(mustEnd && { endClock: typed("clock") }),
  });
}

const ENTRY = entrySchema(typed);
// It will take its shift's day, so its own may still be one that a wrong clock gave it.
const FOLLOWING_ENTRY = ENTRY.safeExtend({ date: z.string() });

function entryRowSchema({ shop, terms, date, shifts }, row) {
  const fineId = row.kind === "fine" ? row.fineId : null;
  const isTimed = Boolean(terms.fines.find(({ id }) => id === fineId)?.perMinutes);
  const entry = { ...row, shopId: shop.id, fineId, minutes: fineId ? row.minutes : "" };
  return z
    .preprocess(() => entry, row.date === date && shifts.length > 0 ? FOLLOWING_ENTRY : ENTRY)
    .refine(({ yen, minutes }) => !isTimed || yen !== null || minutes > 0, {
      message: "required",
      path: ["minutes"],
    });
}

const missingFrom = (rows, saved) =>
  saved.map(({ id }) => id).filter((id) => !rows.some((row) => row.id === id));

/** Turns the form into what `nightApi.save` takes. The advance field is always a record of its own. */
export const nightFormSchema = (night) =>
  z
    .object({
      shifts: z.array(byItsOwn((row) => shiftRowSchema(night, row))),
      entries: z.array(byItsOwn((row) => entryRowSchema(night, row))),
      advance: z.object({ id: z.string(), yen: typed("yen", 0) }),
    })
    .transform(({ shifts, entries, advance }) => ({
      shopId: night.shop.id,
      date: night.date,
      shifts,
      entries: [
        ...entries,
        ...(advance.yen > 0 ? [{ ...advance, date: night.date, kind: "advance", label: "" }] : []),
      ],
      removed: {
        shiftIds: missingFrom(shifts, night.shifts),
        entryIds: missingFrom(entries, night.entries),
      },
    }));
