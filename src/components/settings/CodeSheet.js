import { useTranslation } from "react-i18next";
import Button from "../common/Button";
import Sheet from "../common/Sheet";
import RecoveryCode from "./RecoveryCode";

/** Asks her to save the code before her first backup. */
export default function CodeSheet({ code, answer }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t("backup.saveCodeFirst")} onClose={() => answer(false)}>
      <RecoveryCode code={code} />
      <Button label={t("backup.codeSaved")} onPress={() => answer(true)} />
    </Sheet>
  );
}
