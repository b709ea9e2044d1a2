import { useFieldArray } from "react-hook-form";
import { entryRowOf, shiftRowOf } from "../../domain/shifts/nightForm";
import { deleteQuestion } from "../../helpers/nightWords";
import { newId } from "../../services/random";
import useConfirm from "../common/useConfirm";

/** The form's shifts and entries, to add to and take from. Nothing is written until she saves. */
export default function useNightRows(night, { control, getValues }) {
  const confirm = useConfirm();
  const shifts = useFieldArray({ control, name: "shifts", keyName: "key" });
  const entries = useFieldArray({ control, name: "entries", keyName: "key" });

  async function removeShift(index) {
    const saved = night.shifts.find(({ id }) => id === shifts.fields[index].id);
    const own = night.entries.filter((entry) => saved && entry.shiftId === saved.id);
    if (saved && !(await confirm(deleteQuestion("shift", [saved], own, night.pay.amounts)))) return;
    shifts.remove(index);
    const isOwn = (row) => own.some(({ id }) => id === row.id);
    entries.remove(entries.fields.flatMap((row, place) => (isOwn(row) ? place : [])));
  }

  /** It takes the day that she gave the last new one, and the place of an advance left blank. */
  function addEntry(entry) {
    const rows = getValues("entries");
    const last = rows.findLast((row) => !night.entries.some(({ id }) => id === row.id));
    if (last?.kind === "advance" && last.yen + last.label === "")
      entries.remove(rows.indexOf(last));
    const row = entryRowOf(night, { id: newId(), date: last?.date, ...entry });
    entries.append(row, { shouldFocus: false });
  }

  return {
    shifts: shifts.fields,
    entries: entries.fields,
    addShift: () => shifts.append(shiftRowOf(night, { id: newId() }), { shouldFocus: false }),
    addEntry,
    removeShift,
    removeEntry: entries.remove,
  };
}
