import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { t } from "../../locales";
import useCheckedForm from "./useCheckedForm";
import useConfirm from "./useConfirm";

/** A form that is a whole screen: it closes once saved, and asks before dropping changes. */
export default function useEditor({ remove, removeQuestion, ...options }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const finished = useRef(false);
  const editor = useCheckedForm({
    onSaved() {
      finished.current = true;
      if (navigation.canGoBack()) navigation.goBack();
    },
    ...options,
  });

  usePreventRemove(editor.form.formState.isDirty, async ({ data }) => {
    const question = {
      title: t("common.discardTitle"),
      action: t("common.discard"),
      cancel: t("common.keepEditing"),
      destructive: true,
    };
    if (finished.current || (await confirm(question))) navigation.dispatch(data.action);
  });

  const askThenRemove = () =>
    editor.finishWith(
      async () =>
        (await confirm({ action: t("common.delete"), destructive: true, ...removeQuestion })) &&
        remove(),
    );

  return { ...editor, remove: remove ? askThenRemove : null };
}
