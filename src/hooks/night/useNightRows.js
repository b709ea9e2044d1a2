import { useFieldArray } from "react-hook-form";
import { entryRowOf, shiftRowOf } from "../../domain/shifts/nightForm";
import { deleteQuestion } from "../../helpers/nightWords";
import { newId } from "../../services/random";
import useConfirm from "../common/useConfirm";

/** The form's shifts and entries, to add to and take from. Nothing is written until she saves. */
export default function useNightRows(night, { control }) {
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

  return {
    shifts: shifts.fields,
    entries: entries.fields,
    addShift: () => shifts.append(shiftRowOf(night, { id: newId() }), { shouldFocus: false }),
    addEntry: (entry) =>
      entries.append(entryRowOf(night, { id: newId(), ...entry }), { shouldFocus: false }),
    removeShift,
    removeEntry: entries.remove,
  };
}
