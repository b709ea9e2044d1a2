import { Fragment, useState } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Plus } from "../../assets/icons";
import { layout } from "../../assets/theme";
import { isSameRow, isTableBack, rowOf, rowsShown } from "../../domain/shifts/itemRows";
import { itemName } from "../../helpers/recordWords";
import Chip from "../common/Chip";
import ItemRow from "./ItemRow";

/**
 * The rows at `name` in a form, from `itemsAsRows`. With a `designation` they are one visit's, and
 * otherwise a night's totals, which include the items `onVisits`. A cost and a typed back stay out
 * of the way until she asks for them.
 */
export default function ItemFields({ name, backs, designation, onVisits }) {
  const { t } = useTranslation();
  const { getValues, setValue } = useFormContext();
  const rows = useWatch({ name });
  const [asked, setAsked] = useState([]);
  const filled = ["cost", "yen"].filter((field) => rows.some((row) => row[field] !== ""));
  if (filled.some((field) => !asked.includes(field))) setAsked([...new Set([...asked, ...filled])]);

  const shown = rowsShown(backs, rows, designation);
  const offers = ["cost", "yen"].filter(
    (field) => !asked.includes(field) && shown.some((row) => row.fields.includes(field)),
  );

  function nameOf(row) {
    const plain = itemName(row, backs);
    const named =
      designation && isTableBack(row.backId) ? t("visit.extraSets", { name: plain }) : plain;
    return row.nth > 1 ? t("visit.nth", { name: named, nth: row.nth }) : named;
  }
  const addAnother = ({ backId, priceId }) =>
    setValue(name, [...getValues(name), rowOf({ backId, priceId, quantity: 1 })], {
      shouldDirty: true,
    });

  return (
    <>
      {shown.map((row) => {
        const fields = row.fields.filter((field) => field === "amount" || asked.includes(field));
        return (
          <Fragment key={row.index}>
            <ItemRow
              path={`${name}.${row.index}`}
              name={nameOf(row)}
              fields={fields}
              isOnVisits={onVisits?.some((item) => isSameRow(item, row))}
              isTable={isTableBack(row.backId)}
            />
            {designation && row.isLast && fields.length > 0 && (
              <Chip
                icon={Plus}
                label={t("visit.another", { name: itemName(row, backs) })}
                onPress={() => addAnother(row)}
              />
            )}
          </Fragment>
        );
      })}
      {offers.length > 0 && (
        <View style={layout.wrap}>
          {offers.map((field) => (
            <Chip
              key={field}
              icon={Plus}
              label={t(`visit.offers.${field}`)}
              onPress={() => setAsked([...asked, field])}
            />
          ))}
        </View>
      )}
    </>
  );
}
