import { useTranslation } from "react-i18next";
import { formatDate } from "../../helpers/format";
import { FormChoice, FormPicker } from "../common/FormFields";

/** Which shop's business day a shift belongs to. */
export default function PlaceFields({ shops, path, row: { businessDate, times }, hint }) {
  const { t } = useTranslation();
  const movesTo = times?.businessDate !== businessDate && times?.businessDate;
  return (
    <>
      {shops.length > 1 && (
        <FormChoice
          name={`${path}.shopId`}
          label={t("shift.shop")}
          options={shops.map(({ id }) => id)}
          labelOf={(id) => shops.find((shop) => shop.id === id).name}
        />
      )}
      <FormPicker
        mode="date"
        name={`${path}.businessDate`}
        label={t("shift.businessDay")}
        hint={movesTo ? t("shift.movesTo", { date: formatDate(movesTo) }) : hint}
      />
    </>
  );
}
