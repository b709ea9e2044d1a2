import { clockApi } from "../../api/clockApi";
import { textUnlessZero, typed } from "../../domain/input/typed";
import { usesAsRows, withUseRows } from "../../domain/shifts/forms";
import { nightExtrasSchema } from "../../domain/shifts/schema";
import useCheckedForm from "../common/useCheckedForm";

const SCHEMA = withUseRows(nightExtrasSchema(typed));

export default function useExtrasForm({ shiftId, items, uses, advance }, onSaved) {
  return useCheckedForm({
    schema: SCHEMA,
    defaultValues: { uses: usesAsRows(items, uses), advance: textUnlessZero(advance) },
    save: (values) => clockApi.saveExtras(shiftId, values),
    onSaved,
  });
}
