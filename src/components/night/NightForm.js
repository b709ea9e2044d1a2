import { useState } from "react";
import { useTranslation } from "react-i18next";
import { CalendarPlus, ChevronDown, Trash2 } from "../../assets/icons";
import useNightEditor from "../../hooks/night/useNightEditor";
import useNightRows from "../../hooks/night/useNightRows";
import BelowTheFold from "../common/BelowTheFold";
import Button from "../common/Button";
import EntriesCard from "./EntriesCard";
import NightFrame from "./NightFrame";
import { PayCard, PaySummary } from "./NightPay";
import ShiftSection from "./ShiftSection";

/** A whole night. Just after clocking out it is short: that shift, its counts and what she was handed. */
export default function NightForm({ night, params, canGoOn, onAside }) {
  const { t } = useTranslation();
  const editor = useNightEditor(night, params, onAside);
  const rows = useNightRows(night, editor.form);
  const [isShort, setShort] = useState(Boolean(params.justEndedId));
  const isAboutEntry = params.add === "entry" || Boolean(params.entryId);
  const entries = (
    <EntriesCard night={night} editor={editor} rows={rows} params={params} isShort={isShort} />
  );

  return (
    <NightFrame
      editor={editor}
      canGoOn={canGoOn}
      summary={<PaySummary night={night} editor={editor} />}
    >
      {isAboutEntry && entries}
      {rows.shifts.map(
        (row, index) =>
          (!isShort || row.id === params.justEndedId) && (
            <ShiftSection
              key={row.key}
              night={night}
              params={params}
              id={row.id}
              index={index}
              count={rows.shifts.length}
              isShort={isShort}
              onRemove={() => rows.removeShift(index)}
              onVisit={editor.openVisit}
            />
          ),
      )}
      <BelowTheFold>
        {!isShort && params.add !== "shift" && (
          <Button
            kind={rows.shifts.length > 0 ? "quiet" : "outlined"}
            icon={CalendarPlus}
            label={t(rows.shifts.length > 0 ? "shift.addAnother" : "shift.add")}
            onPress={rows.addShift}
          />
        )}
        {!isAboutEntry && entries}
        {isShort ? (
          <Button
            kind="quiet"
            icon={ChevronDown}
            label={t("night.showAll")}
            onPress={() => setShort(false)}
          />
        ) : (
          <>
            <PayCard night={night} editor={editor} />
            {editor.remove && (
              <Button
                kind="danger"
                icon={Trash2}
                label={t("common.delete")}
                onPress={editor.remove}
              />
            )}
          </>
        )}
      </BelowTheFold>
    </NightFrame>
  );
}
