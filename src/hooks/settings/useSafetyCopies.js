import { restoreApi } from "../../api/backup/restoreApi";
import { t } from "../../locales";
import useAction from "../common/useAction";
import useConfirm from "../common/useConfirm";
import useRecords from "../common/useRecords";

export default function useSafetyCopies() {
  const confirm = useConfirm();
  const { data } = useRecords({ queryKey: ["safetyCopies"], queryFn: restoreApi.safetyCopies });
  const erase = useAction(async (id) => {
    const agreed = await confirm({
      title: t("restore.eraseQuestion"),
      message: t("restore.eraseWarning"),
      action: t("restore.erase"),
      destructive: true,
    });
    if (agreed) await restoreApi.eraseSafetyCopy(id);
  });
  return { copies: data ?? [], erase };
}
