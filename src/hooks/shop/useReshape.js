import { useFormContext } from "react-hook-form";
import { sameValue } from "../../domain/shop/versions";

const isGroup = (value) => value?.constructor === Object;

/** `[path, value]` for each field or list that differs. */
const changesOf = (before, after, prefix = "") =>
  Object.entries(after).flatMap(([key, value]) => {
    if (isGroup(value)) return changesOf(before[key], value, `${prefix}${key}.`);
    return sameValue(before[key], value) ? [] : [[`${prefix}${key}`, value]];
  });

/** `reshape((values) => newValues)`. Unlike a reset, it leaves the other fields as they are drawn. */
export default function useReshape() {
  const { getValues, setValue, getFieldState, clearErrors } = useFormContext();
  return (change) => {
    const before = getValues();
    for (const [path, value] of changesOf(before, change(before)))
      setValue(path, value, { shouldDirty: true });
    if (getFieldState("terms").invalid) clearErrors("terms");
  };
}
