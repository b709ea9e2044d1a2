import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { layout } from "../../assets/theme";
import { dateOf } from "../../domain/calendar";
import { perUseItems } from "../../domain/shop/versions";
import { formatDate } from "../../helpers/format";
import useShiftEditor from "../../hooks/today/useShiftEditor";
import useShiftPreview from "../../hooks/today/useShiftPreview";
import Card from "../common/Card";
import EditorBody from "../common/EditorBody";
import Fold from "../common/Fold";
import { FormChoice, FormPicker, FormText } from "../common/FormFields";
import PerUseFields from "./PerUseFields";

export default function ShiftForm({ shift }) {
  const { t } = useTranslation();
  const { shops, saved, unlogged = [] } = shift;
  const editor = useShiftEditor(shift);
  const { businessDate, times, terms } = useShiftPreview(editor.form.control, shift);
  const nextDayHint = (moment) =>
    moment &&
    dateOf(moment) !== businessDate &&
    t("shift.nextDay", { date: formatDate(dateOf(moment)) });
  const minutes = { half: true, kind: "count", unit: t("units.minuteUnit"), placeholder: "0" };

  return (
    <EditorBody editor={editor}>
      <Card>
        {shops.length > 1 && (
          <FormChoice
            name="shopId"
            label={t("shift.shop")}
            options={shops.map(({ id }) => id)}
            labelOf={(id) => shops.find((shop) => shop.id === id).name}
          />
        )}
        {unlogged.length > 1 && (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
          >
            <FormChoice
              name="businessDate"
              label={t("shift.unlogged")}
              options={unlogged}
              labelOf={(date) => formatDate(date)}
            />
          </ScrollView>
        )}
        <FormPicker
          mode="date"
          name="businessDate"
          label={t("shift.businessDay")}
          hint={
            times &&
            times.businessDate !== businessDate &&
            t("shift.movesTo", { date: formatDate(times.businessDate) })
          }
        />
        <View style={layout.wrap}>
          <FormPicker
            half
            mode="time"
            name="startClock"
            label={t("shift.start")}
            hint={nextDayHint(times?.start)}
          />
          <FormPicker
            half
            clearable
            mode="time"
            name="endClock"
            label={t("shift.end")}
            placeholder={t("shift.stillIn")}
            hint={nextDayHint(times?.end)}
          />
        </View>
        <View style={layout.wrap}>
          <FormText name="breakMinutes" label={t("shift.break")} {...minutes} />
          {(terms.time.standbyRate !== null || saved?.standbyMinutes > 0) && (
            <FormText name="standbyMinutes" label={t("shift.standby")} {...minutes} />
          )}
        </View>
        <PerUseFields items={perUseItems(terms)} />
        <Fold
          label={t("shift.ownRateFold")}
          fields={["rate"]}
          startsOpen={Boolean(saved) && saved.rate !== null}
        >
          <FormText
            name="rate"
            kind="yen"
            label={t("shift.ownRate")}
            hint={t("shift.ownRateHint")}
          />
        </Fold>
      </Card>
    </EditorBody>
  );
}
