import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CircleCheck, Trash2 } from "../../assets/icons";
import { layout, themedStyles } from "../../assets/theme";
import { ENTRY_KINDS } from "../../domain/shifts/schema";
import { isInRange } from "../../domain/shifts/times";
import { formatYen } from "../../helpers/format";
import { entryName } from "../../helpers/recordWords";
import useVeil from "../../hooks/common/useVeil";
import useNightPreview from "../../hooks/night/useNightPreview";
import FigureRow from "../common/FigureRow";
import { FormChoice, FormPicker, FormText } from "../common/FormFields";
import Icon from "../common/Icon";
import IconButton from "../common/IconButton";
import Txt from "../common/Txt";

/** One of the shop's fines: the rule prices it, unless she types the amount. */
function FineFields({ night, editor, path, fine }) {
  const { t } = useTranslation();
  const [id, typedYen] = useWatch({ name: [`${path}.id`, `${path}.yen`] });
  const priced = useNightPreview(night, editor)?.amounts[id];
  const isByRule = typedYen === "" && priced !== undefined;
  const hint = isByRule ? t("entry.comesTo", { amount: formatYen(priced) }) : t("entry.byRule");
  return (
    <>
      {fine?.perMinutes > 0 && (
        <FormText
          name={`${path}.minutes`}
          kind="count"
          unit={t("units.minuteUnit")}
          label={t("entry.minutes")}
        />
      )}
      <FormText
        name={`${path}.yen`}
        kind="yen"
        label={t("common.amount")}
        hint={fine ? hint : t("entry.ruleGone")}
      />
    </>
  );
}

function PlainFields({ path, kind }) {
  const { t } = useTranslation();
  return (
    <>
      <FormChoice
        hideLabel
        name={`${path}.kind`}
        label={t("entry.kind")}
        hint={t(`entry.hints.${kind}`)}
        options={ENTRY_KINDS}
        labelOf={(each) => t(`entry.kinds.${each}`)}
      />
      <FormText name={`${path}.yen`} kind="yen" label={t("common.amount")} />
      <FormText
        isPrivate
        name={`${path}.label`}
        label={t("entry.label")}
        hint={t("entry.labelHint")}
      />
    </>
  );
}

/** An advance, bonus, fine or charge. A saved one is a row until she opens it. */
export default function EntryFields({
  night,
  editor,
  path,
  saved,
  startsOpen,
  hasOwnDay,
  onRemove,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const veil = useVeil();
  const [kind, fineId, label] = useWatch({
    name: ["kind", "fineId", "label"].map((field) => `${path}.${field}`),
  });
  const isAstray = !isInRange(night.date) && night.shifts.length === 0;
  const [isOpen, setOpen] = useState(!saved || startsOpen || isAstray);

  if (!isOpen) {
    return (
      <FigureRow
        lead={<Icon glyph={CircleCheck} tone="success" />}
        title={entryName({ kind: saved.kind, label: veil(saved.label) })}
        figure={formatYen(night.pay.amounts[saved.id] ?? saved.yen ?? 0)}
        details={[t("night.saved")]}
        onPress={() => setOpen(true)}
      />
    );
  }
  const name = entryName({ kind, label: fineId ? label : "" });
  return (
    <View role="group" aria-label={name} style={[layout.stack, styles.entry]}>
      <View style={layout.row}>
        <Txt variant="strong" style={layout.fill}>
          {name}
        </Txt>
        <IconButton
          icon={Trash2}
          size={20}
          tone="danger"
          label={t("common.remove", { label: name })}
          onPress={onRemove}
        />
      </View>
      {fineId ? (
        <FineFields
          night={night}
          editor={editor}
          path={path}
          fine={night.terms.fines.find(({ id }) => id === fineId)}
        />
      ) : (
        <PlainFields path={path} kind={kind} />
      )}
      {(saved || hasOwnDay) && (
        <FormPicker mode="date" name={`${path}.date`} label={t("shift.businessDay")} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  entry: { paddingBottom: 14, borderBottomWidth: 1, borderColor: colors.divider },
}));
