import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useDispatch } from "react-redux";
import { restoreApi } from "../../api/backup/restoreApi";
import { refusalText } from "../../helpers/errorText";
import { toast } from "../../helpers/toast";
import { t } from "../../locales";
import { loadSession } from "../../redux/slice/sessionSlice";
import { refreshSync } from "../../redux/slice/syncSlice";
import useSlowAction from "../common/useSlowAction";

/**
 * `step` holds what is known so far: the `cloudFiles`, then a `file`, then its `contents`. It starts
 * with the cloud file `fileName`, or with a search of her cloud if `searchCloud` is set.
 */
export default function useRestore({ fileName, searchCloud: startsWithSearch } = {}) {
  const client = useQueryClient();
  const dispatch = useDispatch();
  const [step, setStep] = useState({});
  const [refusal, setRefusal] = useState(null);
  const latestWork = useRef(null);

  const [advance, isBusy] = useSlowAction(
    async (work) => {
      latestWork.current = work;
      setRefusal(null);
      const next = await work();
      // A slow cloud's answer must not replace what she has chosen since.
      if (next && latestWork.current === work) setStep(next);
    },
    { failure: "readFailed", onRefusal: setRefusal },
  );
  const opened = async (file, code) =>
    file && { file, contents: await restoreApi.unlock(file, code) };
  const openCloudFile = (name) => advance(async () => opened(await restoreApi.fromCloud(name)));
  const searchCloud = () =>
    advance(async () => {
      const cloudFiles = await restoreApi.listCloud();
      dispatch(refreshSync());
      return { cloudFiles };
    });

  const start = useEffectEvent(() => {
    if (fileName) openCloudFile(fileName);
    else if (startsWithSearch) searchCloud();
  });
  useEffect(() => void start(), []);

  return {
    step,
    isBusy,
    codeError: refusal?.field === "code" ? refusalText(refusal) : null,
    problem: refusal && refusal.field !== "code" ? refusalText(refusal) : null,
    searchCloud,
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
