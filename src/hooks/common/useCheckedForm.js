import { zodResolver } from "@hookform/resolvers/zod";
import { useRef, useState } from "react";
import { get, useForm } from "react-hook-form";
import { fieldErrorText, refusalText } from "../../helpers/errorText";
import { t } from "../../locales";
import useAction from "./useAction";

/** The first error with no text field to stand beside, such as a list that is too long. */
function fieldlessError(errors, values) {
  if (typeof errors?.message === "string") return typeof values === "string" ? undefined : errors;
  return Object.entries(errors ?? {})
    .map(([key, inner]) => fieldlessError(inner, values?.[key]))
    .find(Boolean);
}

/**
 * A form whose text `schema` turns into values for `save`. A refusal lands beside its field, or
 * else in `problem`, and what she typed stays. `onSaved` runs unless `save` gives false.
 */
export default function useCheckedForm({ schema, defaultValues, save, onSaved, ...actionOptions }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const [problem, setProblem] = useState(null);
  const busy = useRef(false);

  const run = useAction(async (work) => (await work()) !== false, {
    ...actionOptions,
    onRefusal({ field, code, details }) {
      const isShown = field && typeof get(form.getValues(), field) === "string";
      if (isShown)
        form.setError(field, { message: `${code}:${details.limit}` }, { shouldFocus: true });
      setProblem(isShown ? t("common.checkFields") : refusalText({ code, details }));
    },
  });

  /** Runs a save or a delete, once: the second tap of a double tap does nothing. */
  async function finishWith(work) {
    if (busy.current) return;
    busy.current = true;
    setProblem(null);
    busy.current = (await run(work)) === true;
    // Only now, so that the screen beneath never shows its figures from before the save.
    if (busy.current) onSaved();
  }

  const submit = () =>
    form.handleSubmit(
      (values) => finishWith(() => save(values)),
      (errors) =>
        setProblem(
          fieldErrorText(fieldlessError(errors, form.getValues())) ?? t("common.checkFields"),
        ),
    )();

  return { form, problem, submit, finishWith, isBusy: () => busy.current };
}
