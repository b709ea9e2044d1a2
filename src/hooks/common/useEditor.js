import { useNavigation } from "@react-navigation/native";
import { useRef } from "react";
import { t } from "../../locales";
import useCheckedForm from "./useCheckedForm";
import useConfirm from "./useConfirm";

/** A form that is a whole screen: it closes once saved or deleted. */
export default function useEditor({ remove, removeQuestion, ...options }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const finished = useRef(false);
  const editor = useCheckedForm({
    onSaved() {
      finished.current = true;
      // She may have left while it saved.
      if (navigation.isFocused() && navigation.canGoBack()) navigation.goBack();
    },
    ...options,
  });

  const askThenRemove = () =>
    editor.finishWith(
      async () =>
        (await confirm({ action: t("common.delete"), destructive: true, ...removeQuestion })) &&
        remove(),
    );

  /** Leaves by `go` with no question, as what she typed goes with her. */
  function leave(go) {
    finished.current = true;
    go();
  }

  return {
    ...editor,
    leave,
    remove: remove ? askThenRemove : null,
    isFinished: () => finished.current,
  };
}
