import { useTranslation } from "react-i18next";
import { Pencil } from "../../assets/icons";
import { formatDate, formatYen, joinParts } from "../../helpers/format";
import { timesText } from "../../helpers/nightWords";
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

export function LastNightCard({ night: { date, shifts, gross }, onOpen }) {
  const { t } = useTranslation();
  return (
    <Card>
      <FigureRow
        title={t("today.lastNight")}
        figure={formatYen(gross)}
        details={[joinParts([formatDate(date), ...shifts.map(timesText)])]}
        onPress={onOpen}
      />
    </Card>
  );
}
