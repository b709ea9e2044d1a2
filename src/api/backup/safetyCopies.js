import { desc, eq, isNull } from "drizzle-orm";
import { database } from "../../db/database";
import { safetyCopies } from "../../db/schema";
import { summaryOf } from "../../domain/backup/choice";
import { readPayload } from "../../domain/backup/payload";
import { FORMAT } from "../../domain/backup/upgrades";
import { now } from "../../services/clock";
import { readRecord } from "../records/save";
import { takeSnapshot } from "./snapshot";

const { id, savedAt, summary } = safetyCopies;

/** Keeps what is on the phone now. The only copy that it drops is one of the very same records. */
export async function keepSafetyCopy(db) {
  const snapshot = await takeSnapshot((work) => work(db));
  if (!snapshot) return;
  await db.delete(safetyCopies).where(eq(safetyCopies.payload, snapshot.payload));
  await db.insert(safetyCopies).values({ ...snapshot, savedAt: now(), format: FORMAT });
}

export async function openSafetyCopy(copyId) {
  const copy = await database.read((db) => readRecord(db, safetyCopies, copyId));
  return { savedAt: copy.savedAt, records: readPayload(copy.payload, copy.format).records };
}

/** Version 0.1.1's copies have no summary until they are first listed. */
async function summariseOldCopies() {
  const old = await database.read((db) =>
    db.select({ id }).from(safetyCopies).where(isNull(summary)),
  );
  for (const copy of old) {
    // One that can't be read is still listed, and says why when she opens it.
    const opened = await openSafetyCopy(copy.id).catch(() => null);
    if (!opened) continue;
    await database.write((db) =>
      db
        .update(safetyCopies)
        .set({ summary: summaryOf(opened.records) })
        .where(eq(id, copy.id)),
    );
  }
}

/** The last made first. */
export async function listSafetyCopies() {
  await summariseOldCopies();
  return database.read((db) =>
    db.select({ id, savedAt, summary }).from(safetyCopies).orderBy(desc(id)),
  );
}
