import { payslips } from "../../db/schema";
import { keepsDates, sameValue } from "../../domain/shop/versions";
import { movedPayslips } from "../../domain/shop/movedPayslips";
import { deleteRecord, saveRecord } from "./save";

/** Makes a shop's `saved` period records fit the periods of a plan. */
export async function movePayslips(db, saved, { versions, moves }) {
  const moved = movedPayslips(saved, moves).filter((payslip) => keepsDates(versions, payslip));
  const before = new Map(saved.map((payslip) => [payslip.id, payslip]));
  const staying = new Set(moved.map(({ id }) => id));
  for (const { id } of saved) if (!staying.has(id)) await deleteRecord(db, payslips, id);
  for (const payslip of moved) {
    if (!sameValue(payslip, before.get(payslip.id))) {
      await saveRecord(db, payslips, before.get(payslip.id), payslip);
    }
  }
}
