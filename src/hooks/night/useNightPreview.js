import { useDeferredValue } from "react";
import { useWatch } from "react-hook-form";
import { previewPay } from "../../domain/shifts/nightPay";

/** What the night pays as typed so far, or null while the form can't be read. */
export default function useNightPreview(night, { form, schema }) {
  const values = useDeferredValue(useWatch({ control: form.control }));
  const draft = schema.safeParse(values).data ?? null;
  return draft && previewPay(night, draft);
}
