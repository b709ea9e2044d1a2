import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { layout } from "../../assets/theme";
import { isInRange, isPlanned, isUntimed } from "../../domain/shifts/times";
import { formatDate } from "../../helpers/format";
import useStandbyToEnd from "../../hooks/night/useStandbyToEnd";
import useShops from "../../hooks/shop/useShops";
import Button from "../common/Button";
import Card from "../common/Card";
import Fold from "../common/Fold";
import { FormText } from "../common/FormFields";
import Notice from "../common/Notice";
import PlaceFields from "./PlaceFields";
import Suggested from "./Suggested";
import TimeFields from "./TimeFields";

function MinuteFields({ path, hasStandby }) {
  const { t } = useTranslation();
  const minutes = { half: true, kind: "count", unit: t("units.minuteUnit"), placeholder: "0" };
  return (
    <View style={layout.wrap}>
      <FormText name={`${path}.breakMinutes`} label={t("shift.break")} {...minutes} />
      {hasStandby && (
        <FormText name={`${path}.standbyMinutes`} label={t("shift.standby")} {...minutes} />
      )}
    </View>
  );
}

export default function TimesCard({ title, asksDay, standby, isShort, onRemove, ...shift }) {
  const { night, path, saved, row } = shift;
  const { t } = useTranslation();
  const { shops } = useShops();
  useStandbyToEnd(`${path}.standbyMinutes`, saved, standby, row.times?.end);
  const isSuggested = saved ? isUntimed(saved) : night.shifts.length === 0;
  const isAhead = row.times && isPlanned({ ...row.times, updatedAt: night.now }, night.now);
  const showsDay = asksDay || !isInRange(night.date);
  const hasStandby = row.terms.time.standbyRate !== null || saved?.standbyMinutes > 0;
  const writable = shops.filter((shop) => !shop.readOnly);
  const removal = onRemove && (
    <Button
      kind="quiet"
      label={t(saved || !isSuggested ? "shift.remove" : "shift.none")}
      onPress={onRemove}
    />
  );

  return (
    <Card
      title={title}
      hint={isShort && t("today.businessDay", { date: formatDate(night.date) })}
      action={removal}
    >
      {showsDay && <PlaceFields shops={writable} path={path} row={row} />}
      <Suggested caption={isSuggested && t("night.usualTimes")}>
        <TimeFields {...shift} />
        {(!isShort || hasStandby) && <MinuteFields path={path} hasStandby={hasStandby} />}
      </Suggested>
      {isAhead && (!saved || isPlanned(saved, night.now)) && <Notice text={t("shift.planned")} />}
      {!isShort && (
        <View>
          <Fold
            label={t("shift.ownRateFold")}
            fields={[`${path}.rate`]}
            startsOpen={Boolean(saved) && saved.rate !== null}
          >
            <FormText
              name={`${path}.rate`}
              kind="yen"
              label={t("shift.ownRate")}
              hint={t("shift.ownRateHint")}
            />
          </Fold>
          {saved && !showsDay && (
            <Fold
              label={t(writable.length > 1 ? "shift.moveShop" : "shift.move")}
              fields={[`${path}.businessDate`]}
            >
              <PlaceFields shops={writable} path={path} row={row} hint={t("shift.moveHint")} />
            </Fold>
          )}
        </View>
      )}
    </Card>
  );
}
