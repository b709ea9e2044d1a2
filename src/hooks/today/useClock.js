import { useNavigation } from "@react-navigation/native";
import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { useState } from "react";
import { useDispatch } from "react-redux";
import { clockApi } from "../../api/clockApi";
import { refusalText } from "../../helpers/errorText";
import { joinList } from "../../helpers/format";
import { toast, toastError } from "../../helpers/toast";
import { t } from "../../locales";
import { backUpQuietly } from "../../redux/slice/syncSlice";
import useAction from "../common/useAction";

// A phone with no motor is no reason to report a saved shift as failed.
const buzz = () => impactAsync(ImpactFeedbackStyle.Medium).catch(() => {});

/** Clocking in and out. `earlier` is a shift that she may mean to go on with, to ask about. */
export default function useClock(shopId, { running, forgotten }) {
  const dispatch = useDispatch();
  const { navigate } = useNavigation();
  const [earlier, setEarlier] = useState(null);
  const { id: shiftId, standbySince, standbyMinutes } = running ?? forgotten ?? {};

  const clockIn = useAction(async (options) => {
    const { earlier: asked = null, overlappedShops } = await clockApi.clockIn(shopId, options);
    setEarlier(asked);
    if (asked) return;
    buzz();
    if (overlappedShops.length === 0) return;
    toastError(t("shift.warnings.overlapsShop", { names: joinList(overlappedShops) }));
  });

  const resume = useAction(async (resumedId, options) => {
    setEarlier(null);
    await clockApi.resume(resumedId, options);
    buzz();
  });

  const clockOut = useAction(
    async (end) => {
      const ended = await (end ? clockApi.clockOutAt(shiftId, end) : clockApi.clockOut(shiftId));
      if (!ended) return;
      buzz();
      if (ended.isCancelled) return toast(t("today.cancelled"));
      const standby = standbySince && { standbySince, standbyMinutes };
      navigate("Night", { shiftId, justEndedId: shiftId, standby });
      dispatch(backUpQuietly());
    },
    {
      onRefusal(refusal) {
        toastError(refusalText(refusal));
        // What stops the shift from ending is one of its own fields, which she can put right there.
        if (refusal.field || refusal.code === "endTimeNeeded") navigate("Night", { shiftId });
      },
    },
  );

  const setStandby = useAction((isOn) => clockApi.setStandby(shiftId, isOn));

  return { clockIn, clockOut, resume, setStandby, earlier, dropQuestion: () => setEarlier(null) };
}
