import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";
import { useDispatch } from "react-redux";
import { restoreApi } from "../../api/backup/restoreApi";
import { refusalText } from "../../helpers/errorText";
import { toast } from "../../helpers/toast";
import { t } from "../../locales";
import { loadSession } from "../../redux/slice/sessionSlice";
import useRecords from "../common/useRecords";
import useSlowAction from "../common/useSlowAction";

/** `step` holds what is known so far: the `cloudFiles`, then a `file`, then its `contents`. */
export default function useRestore(offeredFileName) {
  const client = useQueryClient();
  const dispatch = useDispatch();
  const safetyCopies =
    useRecords({ queryKey: ["safetyCopies"], queryFn: restoreApi.safetyCopies }).data ?? [];
  const [step, setStep] = useState({});
  const [refusal, setRefusal] = useState(null);

  const [advance, isBusy] = useSlowAction(
    async (work) => {
      setRefusal(null);
      setStep((await work()) ?? step);
    },
    { failure: "readFailed", onRefusal: setRefusal },
  );
  const opened = async (file, code) =>
    file && { file, contents: await restoreApi.unlock(file, code) };
  const openCloudFile = (name) => advance(async () => opened(await restoreApi.fromCloud(name)));

  const openOffer = useEffectEvent(() => offeredFileName && openCloudFile(offeredFileName));
  useEffect(() => void openOffer(), []);

  return {
    step,
    safetyCopies,
    isBusy,
    codeError: refusal?.field === "code" ? refusalText(refusal) : null,
    problem: refusal && refusal.field !== "code" ? refusalText(refusal) : null,
    searchCloud: () => advance(async () => ({ cloudFiles: await restoreApi.listCloud() })),
    openCloudFile,
    pickFile: () => advance(async () => opened(await restoreApi.fromFile())),
    enterCode: (code) => advance(() => opened(step.file, code)),
    openSafetyCopy: (id) =>
      advance(async () => ({ contents: await restoreApi.openSafetyCopy(id) })),
    chooseAnother: () => advance(() => ({})),
    restore: () =>
      advance(async () => {
        await restoreApi.apply(step.contents);
        // Nothing read before the restore may be shown after it.
        client.removeQueries();
        await dispatch(loadSession());
        toast(t("restore.done"));
      }),
  };
}
