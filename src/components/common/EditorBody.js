import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Trash2 } from "../../assets/icons";
import Button from "./Button";
import LeaveGuard from "./LeaveGuard";
import Notice from "./Notice";
import { Body } from "./Screen";

/** The frame of every editor: its fields, Delete at their end, and Save always in reach. */
export default function EditorBody({ editor, summary, saveLabel, removeLabel, children }) {
  const { t } = useTranslation();
  const { form, problem, submit, remove } = editor;
  const footer = (
    <>
      {problem ? <Notice tone="danger" text={problem} /> : summary}
      <Button label={saveLabel ?? t("common.save")} onPress={submit} />
    </>
  );
  return (
    <FormProvider {...form}>
      <LeaveGuard editor={editor} />
      <Body footer={footer}>
        {children}
        {remove && (
          <Button
            kind="danger"
            icon={Trash2}
            label={removeLabel ?? t("common.delete")}
            onPress={remove}
          />
        )}
      </Body>
    </FormProvider>
  );
}
