import { useState } from "react";
import { useDispatch } from "react-redux";
import { syncApi } from "../../api/backup/syncApi";
import { toast } from "../../helpers/toast";
import { t } from "../../locales";
import { refreshSync } from "../../redux/slice/syncSlice";
import useRecords from "../common/useRecords";
import useSlowAction from "../common/useSlowAction";

export default function useBackup() {
  const dispatch = useDispatch();
  const { data: code, refetch: readCode } = useRecords({
    queryKey: ["recoveryCode"],
    queryFn: syncApi.readCode,
  });
  const [codeQuestion, setCodeQuestion] = useState(null);
  const [run, isBusy] = useSlowAction((work) => work().finally(() => dispatch(refreshSync())), {
    failure: "backupFailed",
  });

  /** No backup is made under a code that she hasn't been shown and said she has saved. */
  async function hasSavedCode() {
    if (await syncApi.readCode()) return true;
    const fresh = syncApi.newCode();
    const saved = await new Promise((answer) => setCodeQuestion({ code: fresh, answer }));
    setCodeQuestion(null);
    if (saved) await syncApi.keepCode(fresh).then(() => readCode());
    return saved;
  }
  const withCode = (work) => () => run(async () => (await hasSavedCode()) && work());

  return {
    code,
    codeQuestion,
    isBusy,
    turnOn: withCode(syncApi.turnOn),
    saveFile: withCode(syncApi.saveFile),
    turnOff: () => run(syncApi.turnOff),
    backUpNow: () => run(() => syncApi.backUpNow().then(() => toast(t("backup.done")))),
    decline: (offer) => run(() => syncApi.declineOffer(offer)),
  };
}
