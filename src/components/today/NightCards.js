import { useTranslation } from "react-i18next";
import { Pencil } from "../../assets/icons";
import { isLogged } from "../../domain/shifts/nightPay";
import { formatDate, formatYen, joinParts } from "../../helpers/format";
import { veiledTitle } from "../../helpers/lineWords";
import { timesText, totalsText } from "../../helpers/nightWords";
import useVeil from "../../hooks/common/useVeil";
import Button from "../common/Button";
import Card from "../common/Card";
import FigureRow from "../common/FigureRow";
import SavedNight from "../night/SavedNight";

/** What is saved of tonight, and the way back into it. */
export function TonightCard({ today, readOnly, onOpen }) {
  const { t } = useTranslation();
  if (today.shifts.length + today.entries.length === 0) return null;
  return (
    <Card title={t("today.saved")}>
      <SavedNight night={today} planId={today.plan?.id} onOpen={onOpen} />
      {!readOnly && (
        <Button kind="outlined" icon={Pencil} label={t("today.edit")} onPress={onOpen} />
      )}
    </Card>
  );
}

export function LastNightCard({ night, onOpen }) {
  const { t } = useTranslation();
  const { date, shifts, pay } = night;
  const veil = useVeil();
  const logged = pay.lines.filter(isLogged);
  return (
    <Card>
      <FigureRow
        title={t("today.lastNight")}
        figure={formatYen(pay.gross)}
        details={[
          joinParts([formatDate(date), ...shifts.map(timesText)]),
          ...shifts.map((shift) => shift.totals && totalsText(shift, night)),
          joinParts(
            logged.map(({ line, amount }) => `${veiledTitle(line, veil)} ${formatYen(amount)}`),
          ),
        ]}
        onPress={onOpen}
      />
    </Card>
  );
}
