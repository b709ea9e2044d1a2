import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import useConfirm from "../../hooks/common/useConfirm";

/** Asks before changes are dropped. It stands apart so that her first key redraws only this. */
export default function LeaveGuard({ editor: { isFinished, isBusy } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(useFormState().isDirty, async ({ data }) => {
    // A save under way will close the screen itself, or show why it couldn't.
    if (isBusy() && !isFinished()) return;
    const question = {
      title: t("common.discardTitle"),
      action: t("common.discard"),
      cancel: t("common.keepEditing"),
      destructive: true,
    };
    if (isFinished() || (await confirm(question))) navigation.dispatch(data.action);
  });
  return null;
}
