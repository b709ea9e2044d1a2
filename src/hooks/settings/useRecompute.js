import { cutoffApi } from "../../api/cutoffApi";
import { toast } from "../../helpers/toast";
import { t } from "../../locales";
import useAction from "../common/useAction";
import useConfirm from "../common/useConfirm";

export default function useRecompute(shopId) {
  const confirm = useConfirm();
  return useAction(async () => {
    const count = await cutoffApi.countShiftsToMove(shopId);
    if (count === 0) return toast(t("settings.nothingMoves"));
    const agreed = await confirm({
      title: t("settings.wouldMove", { count }),
      message: t("settings.wouldMoveMessage"),
      action: t("settings.recompute"),
    });
    if (agreed)
      toast(t("settings.moved", { count: await cutoffApi.recomputeBusinessDates(shopId) }));
  });
}
