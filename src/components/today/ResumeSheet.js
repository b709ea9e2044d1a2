import { useTranslation } from "react-i18next";
import { isJustNow } from "../../domain/shifts/habits";
import { formatDuration, formatTime, formatYen, joinList } from "../../helpers/format";
import Button from "../common/Button";
import { Hint } from "../common/Card";
import Sheet from "../common/Sheet";

/** Clock in, on a night that she has already clocked out of. */
export default function ResumeSheet({ earlier: { shiftId, end, away, fees }, clock }) {
  const { t } = useTranslation();
  const names = joinList(fees.map(({ label, yen }) => `${label} ${formatYen(yen)}`));
  return (
    <Sheet title={t("today.resumeTitle", { time: formatTime(end) })} onClose={clock.dropQuestion}>
      <Button
        kind={isJustNow(away) ? "filled" : "outlined"}
        label={t("today.resume")}
        onPress={() => clock.resume(shiftId)}
      />
      {away > 0 && (
        <Button
          kind={isJustNow(away) ? "outlined" : "filled"}
          label={t("today.resumeAfterBreak", { time: formatDuration(away) })}
          onPress={() => clock.resume(shiftId, { asBreak: true })}
        />
      )}
      <Button
        kind="outlined"
        label={t("today.secondShift")}
        onPress={() => clock.clockIn({ isAnother: true })}
      />
      {fees.length > 0 && <Hint center>{t("today.secondShiftFees", { names })}</Hint>}
    </Sheet>
  );
}
