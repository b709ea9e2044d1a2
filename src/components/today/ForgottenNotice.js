import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { formatDate, formatTime } from "../../helpers/format";
import Button from "../common/Button";
import Notice from "../common/Notice";

/** Asks when a shift ended that is still open. Its end is never guessed. */
export default function ForgottenNotice({ shift, today, onEnd }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isThisYear = shift.businessDate.slice(0, 4) === today.slice(0, 4);
  const date = formatDate(shift.businessDate, isThisYear ? "day" : "fullDay");
  return (
    <Notice tone="danger" text={t("today.forgotten", { date, time: formatTime(shift.start) })}>
      {Object.entries(shift.ends).map(
        ([which, end]) =>
          end && (
            <Button
              key={which}
              kind={which === "usual" ? "filled" : "outlined"}
              label={t(`today.ends.${which}`, { time: formatTime(end) })}
              onPress={() => onEnd(end)}
            />
          ),
      )}
      <Button
        kind="outlined"
        label={t("today.enterEnd")}
        onPress={() => navigate("Night", { shiftId: shift.id, justEndedId: shift.id })}
      />
    </Notice>
  );
}
