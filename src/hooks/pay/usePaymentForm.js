import { useState } from "react";
import { z } from "zod";
import { paymentApi } from "../../api/paymentApi";
import { addDays } from "../../domain/calendar";
import { textOf, textUnlessZero, typed } from "../../domain/input/typed";
import { paymentSchema } from "../../domain/payday/schema";
import { t } from "../../locales";
import useCheckedForm from "../common/useCheckedForm";
import useConfirm from "../common/useConfirm";

// After midnight the calendar is a day ahead of her business day.
const schemaOn = (today) =>
  z.preprocess(
    (form) => ({ ...form, date: form.date || null }),
    paymentSchema(typed).refine(({ date }) => date === null || date <= addDays(today, 1), {
      message: "paidInFuture",
      path: ["date"],
    }),
  );

/** Edits the period's payment at `index`, or adds one if that is past the last. */
export default function usePaymentForm({ shop, period, payslip, account, today }, index, onSaved) {
  const confirm = useConfirm();
  // The sheet is still up for a moment after its save has changed the list.
  const [payments] = useState(payslip.payments);
  const saved = payments[index];
  const replaceWith = (...changed) =>
    paymentApi.savePayments(shop.id, period.start, [
      ...payments.slice(0, index),
      ...changed,
      ...payments.slice(index + 1),
    ]);

  const editor = useCheckedForm({
    schema: schemaOn(today),
    defaultValues: saved
      ? { ...saved, date: saved.date ?? "", yen: textOf(saved.yen) }
      : { date: today, yen: textUnlessZero(Math.max(0, -account.balance)) },
    save: replaceWith,
    onSaved,
  });
  const question = { title: t("payments.deleteTitle"), action: t("common.delete") };
  const remove = () =>
    editor.finishWith(
      async () => (await confirm({ ...question, destructive: true })) && replaceWith(),
    );
  return { ...editor, remove: saved ? remove : null };
}
