import { useTranslation } from "react-i18next";
import { backsInUse } from "../../domain/shifts/backsInUse";
import { suggestedUses } from "../../domain/shifts/nightForm";
import { nightTotals, totalsOfVisits } from "../../domain/shifts/totals";
import useShiftRow from "../../hooks/night/useShiftRow";
import BelowTheFold from "../common/BelowTheFold";
import Card from "../common/Card";
import { FormText } from "../common/FormFields";
import ItemFields from "../today/ItemFields";
import PerUseCard from "./PerUseCard";
import ShiftVisits from "./ShiftVisits";
import TimesCard from "./TimesCard";

/** One shift of the night: its times, counts, fees and visits. */
export default function ShiftSection({
  night,
  params,
  id,
  index,
  count,
  isShort,
  onRemove,
  onVisit,
}) {
  const { t } = useTranslation();
  const path = `shifts.${index}`;
  const saved = night.shifts.find((shift) => shift.id === id);
  const row = useShiftRow(night, path, saved);
  const { backs, salesCounted } = row.terms;
  const visits = saved?.visits ?? [];
  const counted = backsInUse(row.terms, saved ? nightTotals(saved, night).items : []);
  const asksDay = params.add === "shift";
  const suggestsFees = suggestedUses(night, saved, params.justEndedId).length > 0;

  return (
    <>
      <TimesCard
        title={count > 1 ? t("shift.nth", { nth: index + 1 }) : t("shift.title")}
        night={night}
        path={path}
        saved={saved}
        row={row}
        asksDay={asksDay}
        standby={id === params.justEndedId && params.standby}
        isShort={isShort}
        onRemove={!isShort && !asksDay && (!saved || count > 1) && onRemove}
      />
      <Card
        title={t("night.totals")}
        hint={visits.length > 0 && t("night.totalsInclude", { count: visits.length })}
      >
        <FormText
          name={`${path}.totals.sales`}
          kind="yen"
          label={t("night.sales")}
          placeholder="0"
          hint={salesCounted === "mainOnly" && t("night.mainSalesOnly")}
        />
        <BelowTheFold>
          <ItemFields
            name={`${path}.totals.items`}
            backs={counted}
            onVisits={totalsOfVisits(visits, night).items}
          />
        </BelowTheFold>
      </Card>
      <BelowTheFold>
        <PerUseCard name={`${path}.uses`} terms={row.terms} isSuggested={suggestsFees} />
        {!isShort && (
          <ShiftVisits
            shiftId={id}
            visits={visits}
            backs={backs}
            isUnsaved={!saved || (suggestsFees && id === params.justEndedId)}
            onOpen={onVisit}
          />
        )}
      </BelowTheFold>
    </>
  );
}
