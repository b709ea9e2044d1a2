import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Button from "../common/Button";
import Notice from "../common/Notice";
import Sheet from "../common/Sheet";

/** A short form in a sheet. `editor` is from useCheckedForm, with `remove` if it can delete. */
export default function SheetForm({ title, editor, onClose, children }) {
  const { t } = useTranslation();
  const { form, problem, submit, remove } = editor;
  return (
    <Sheet title={title} onClose={onClose}>
      <FormProvider {...form}>
        {children}
        {problem && <Notice tone="danger" text={problem} />}
        <Button label={t("common.save")} onPress={submit} />
        {remove && <Button kind="danger" label={t("common.delete")} onPress={remove} />}
      </FormProvider>
    </Sheet>
  );
}
