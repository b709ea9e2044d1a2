import { LATEST_DATE } from "../../constants/limits";
import { payslips } from "../../db/schema";
import { keepsDates, periodAt, sameValue } from "../../domain/shop/versions";
import { movedPayslips, withItsNight } from "../../domain/shop/movedPayslips";
import { readPayslips } from "./periodInputs";
import { deleteRecord, saveRecord } from "./save";
import { readShiftDates } from "./shifts";

/** Makes a shop's `saved` period records fit the periods of a plan. */
export async function movePayslips(db, saved, { versions, moves }, changesOf) {
  const moved = movedPayslips(saved, moves, changesOf).filter((payslip) =>
    keepsDates(versions, payslip),
  );
  const before = new Map(saved.map((payslip) => [payslip.id, payslip]));
  const isSame = (payslip) => sameValue(payslip, before.get(payslip.id));
  const staying = new Set(moved.filter(isSame).map(({ id }) => id));
  // All leave before any arrives, as one may move onto the dates of another.
  for (const { id } of saved) if (!staying.has(id)) await deleteRecord(db, payslips, id);
  for (const payslip of moved)
    if (!staying.has(payslip.id)) await saveRecord(db, payslips, null, payslip);
}

/**
 * Under daily pay, what she was handed for a night goes where its only shift does. Call it before
 * the shifts move, with each one's dates as `{ from, to }`.
 */
export async function moveDailyPay(db, { id, versions }, shiftMoves) {
  const moves = [];
  for (const dates of shiftMoves) {
    const [from, to] = [dates.from, dates.to].map((date) => periodAt(versions, date));
    const isDaily = from.start === from.end && to.start === to.end;
    if (isDaily && (await readShiftDates(db, id, from)).length === 1) moves.push({ from, to });
  }
  if (moves.length === 0) return;
  // A later period's pay may have made one of these up.
  const [start] = moves.flatMap(({ from, to }) => [from.start, to.start]).sort();
  const saved = await readPayslips(db, id, { start, end: LATEST_DATE });
  // Two nights' amounts couldn't be parted again, so one stays where she will see it.
  const taken = new Set(saved.map(({ periodStart }) => periodStart));
  for (const { from } of moves) taken.delete(from.start);
  const free = moves.filter(({ to }) => !taken.has(to.start));
  await movePayslips(db, saved, { versions, moves: free }, withItsNight);
}
