import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { History, Plus } from "../../assets/icons";
import { layout } from "../../assets/theme";
import { textOf } from "../../domain/input/typed";
import { formatYen } from "../../helpers/format";
import Card from "../common/Card";
import Chip from "../common/Chip";
import { FormText } from "../common/FormFields";
import EntryFields from "./EntryFields";

/** Always blank to begin with, and always a new record. Her last advance is one tap away. */
function AdvanceField({ last, isAnother }) {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const isBlank = useWatch({ name: "advance.yen" }) === "";
  return (
    <View style={layout.tight}>
      <FormText
        name="advance.yen"
        kind="yen"
        label={t(isAnother ? "night.anotherAdvance" : "today.advance")}
      />
      {last > 0 && isBlank && !isAnother && (
        <Chip
          icon={History}
          label={t("night.sameAdvance", { amount: formatYen(last) })}
          onPress={() => setValue("advance.yen", textOf(last), { shouldDirty: true })}
        />
      )}
    </View>
  );
}

export default function EntriesCard({ night, editor, rows, params, isShort }) {
  const { t } = useTranslation();
  const isSaved = (records) => (row) => records.some(({ id }) => id === row.id);
  const advances = rows.entries.filter((row) => row.kind === "advance");
  const offers = [
    ...night.terms.fines.map(({ id, label }) => ({ kind: "fine", fineId: id, label })),
    ...["fine", "bonus", "charge"].map((kind) => ({ kind })),
  ];

  return (
    <Card title={isShort ? t("entry.kinds.advance") : t("entry.cardTitle")}>
      {rows.entries.map((row, index) => (
        <EntryFields
          key={row.key}
          night={night}
          editor={editor}
          path={`entries.${index}`}
          saved={night.entries.find(({ id }) => id === row.id)}
          startsOpen={row.id === params.entryId}
          hasOwnDay={params.add === "entry" && rows.shifts.every(isSaved(night.shifts))}
          onRemove={() => rows.removeEntry(index)}
        />
      ))}
      {advances.every(isSaved(night.entries)) && (
        <AdvanceField last={night.usual.advance} isAnother={advances.length > 0} />
      )}
      {!isShort && (
        <View style={layout.wrap}>
          {offers.map((offer) => (
            <Chip
              key={offer.fineId ?? offer.kind}
              icon={Plus}
              label={offer.label ?? t(`entry.kinds.${offer.kind}`)}
              onPress={() => rows.addEntry(offer)}
            />
          ))}
        </View>
      )}
    </Card>
  );
}
