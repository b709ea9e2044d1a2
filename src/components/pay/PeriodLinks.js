import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Check, ClipboardPaste, LifeBuoy, ListChecks, Share2, Undo2 } from "../../assets/icons";
import { layout } from "../../assets/theme";
import Button from "../common/Button";

/** What she can do next about a period's pay. `act` is null in a read-only shop. */
export default function PeriodLinks({ view: { account, isToCheck }, act, go }) {
  const { t } = useTranslation();
  const { state, balance, isAccepted, isRunning } = account;
  const link = (icon, label, onPress) => (
    <Button kind="quiet" icon={icon} label={label} onPress={onPress} style={layout.grow} />
  );
  return (
    <View style={layout.wrap}>
      {link(ListChecks, t("compare.open"), go.compare)}
      {act && link(ClipboardPaste, t("compare.paste"), go.paste)}
      {link(Share2, t("report.open"), go.report)}
      {(state === "short" || state === "unpaid") &&
        link(LifeBuoy, t("pay.whereToAsk"), go.whereToAsk)}
      {act &&
        balance !== 0 &&
        !isAccepted &&
        !isRunning &&
        link(Check, t("owed.accept"), act.accept)}
      {act && isAccepted && link(Undo2, t("owed.unaccept"), act.reopen)}
      {act && isToCheck && link(null, t("pay.skip"), act.skip)}
    </View>
  );
}
