import { useState } from "react";
import { useDispatch } from "react-redux";
import { codeApi } from "../../api/backup/codeApi";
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
    queryFn: codeApi.read,
  });
  const [codeQuestion, setCodeQuestion] = useState(null);
  const [run, isBusy] = useSlowAction((work) => work().finally(() => dispatch(refreshSync())), {
    failure: "backupFailed",
  });

  async function hasSavedCode() {
    if (await codeApi.isSaved()) return true;
    const shown = await codeApi.show();
    const saved = await new Promise((answer) => setCodeQuestion({ code: shown, answer }));
    setCodeQuestion(null);
    if (saved) await codeApi.confirmSaved();
    await readCode();
    return saved;
  }
  const withCode = (work) => () => run(async () => (await hasSavedCode()) && work());

  async function backUpNow() {
    await syncApi.backUpNow();
    toast(t(`backup.${(await syncApi.status()).state}`));
  }

  return {
    code,
    codeQuestion,
    isBusy,
    turnOn: withCode(syncApi.turnOn),
    saveFile: withCode(syncApi.saveFile),
    turnOff: () => run(syncApi.turnOff),
    backUpNow: () => run(backUpNow),
    decline: (offer) => run(() => syncApi.declineOffer(offer)),
    dismissReminder: () => run(syncApi.dismissReminder),
  };
}
