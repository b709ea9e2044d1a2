import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { useState } from "react";
import { useDispatch } from "react-redux";
import { clockApi } from "../../api/clockApi";
import { joinList } from "../../helpers/format";
import { toastError } from "../../helpers/toast";
import { t } from "../../locales";
import { backUpQuietly } from "../../redux/slice/syncSlice";
import useAction from "../common/useAction";

// A phone with no motor is no reason to report a saved shift as failed.
const buzz = () => impactAsync(ImpactFeedbackStyle.Medium).catch(() => {});

export default function useClock(shop) {
  const dispatch = useDispatch();
  const [extras, setExtras] = useState(null);

  const clockIn = useAction(async () => {
    const shops = await clockApi.clockIn(shop.id);
    buzz();
    if (shops.length > 0) toastError(t("shift.overlapsShop", { shops: joinList(shops) }));
  });

  const endShift = useAction(async () => {
    const offer = await clockApi.clockOut();
    if (offer) buzz();
    return offer;
  });

  async function clockOut() {
    const offer = await endShift();
    if (!offer) return;
    if (!shop.readOnly) setExtras(offer);
    dispatch(backUpQuietly());
  }

  function closeExtras() {
    setExtras(null);
    dispatch(backUpQuietly());
  }
  return { clockIn, clockOut, extras, closeExtras };
}
