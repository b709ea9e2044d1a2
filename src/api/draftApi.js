import { database } from "../db/database";
import { drafts } from "../db/schema";
import { cutReply, draftSchema, polishRequestSchema } from "../domain/drafts";
import { Refusal } from "../domain/errors";
import { check } from "../domain/input/stored";
import { polishService } from "../services/polish";
import { newId } from "../services/random";
import { withDeadline } from "./deadline";
import { requirePro } from "./records/access";
import { readDrafts } from "./records/customerMentions";
import { readCustomer } from "./records/customers";
import { saveRecord } from "./records/save";

const POLISH_TIMEOUT_MS = 15_000;

export const draftApi = {
  /** The customer, and her saved text for each template. Each template keeps its own. */
  forCustomer: (customerId) =>
    database.read(async (db) => ({
      customer: await readCustomer(db, customerId),
      texts: Object.fromEntries(
        (await readDrafts(db, customerId)).map((d) => [d.template, d.text]),
      ),
    })),

  save: (input) =>
    database.write(async (db) => {
      const draft = check(draftSchema, input);
      await readCustomer(db, draft.customerId);
      const saved = (await readDrafts(db, draft.customerId)).find(
        (d) => d.template === draft.template,
      );
      await saveRecord(db, drafts, saved, { id: saved?.id ?? newId(), ...draft });
    }),

  /** Sends this one line, and nothing else, to be polished. */
  async improve(typedLine) {
    await requirePro();
    const { line } = check(polishRequestSchema, { line: typedLine });
    if (!polishService.isSetUp) throw new Refusal("polishNotSetUp");
    try {
      const { text, cut } = await withDeadline(POLISH_TIMEOUT_MS, (signal) =>
        polishService.polish(line, signal),
      );
      if (typeof text !== "string" || text.trim() === "") throw new Error("The reply has no text");
      const kept = cutReply(text.trim());
      return {
        text: kept,
        isCut: cut === true || kept !== text.trim(),
        isUnchanged: kept === line,
      };
    } catch (cause) {
      throw new Refusal("needsConnection", { cause });
    }
  },
};
