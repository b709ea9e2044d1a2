import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Clock, LogIn, LogOut } from "../../assets/icons";
import { layout } from "../../assets/theme";
import { clockText } from "../../domain/calendar";
import { formatDate, formatTime } from "../../helpers/format";
import useOpen from "../../hooks/common/useOpen";
import useClock from "../../hooks/today/useClock";
import Button from "../common/Button";
import Notice from "../common/Notice";
import Tile from "../common/Tile";
import ExtrasSheet from "./ExtrasSheet";

const NO_TIME = "–:–";

export default function ClockPanel({
  shop,
  shops,
  today: { running, forgotten, shifts, workedMinutes },
}) {
  const { t } = useTranslation();
  const open = useOpen();
  const { clockIn, clockOut, extras, closeExtras } = useClock(shop);
  const isIn = running?.shopId === shop.id;
  const elsewhere = running && !isIn && shops.find(({ id }) => id === running.shopId);
  const shift = shifts.find(({ id }) => id === running?.id) ?? shifts.at(-1);
  const edit = shift && (() => open.shift(shift.id));

  return (
    <>
      {forgotten && (
        <Notice
          tone="danger"
          text={t("today.forgotten", {
            date: formatDate(forgotten.businessDate),
            time: formatTime(forgotten.start),
          })}
        >
          <Button label={t("today.enterEnd")} onPress={() => open.shift(forgotten.id)} />
        </Notice>
      )}
      {elsewhere && <Notice text={t("today.elsewhere", { name: elsewhere.name })} />}
      <View style={layout.wrap}>
        <Button
          tall
          icon={LogIn}
          kind={isIn ? "outlined" : "filled"}
          label={t("today.clockIn")}
          disabled={Boolean(running || forgotten || shop.readOnly)}
          onPress={clockIn}
          style={layout.half}
        />
        <Button
          tall
          icon={LogOut}
          kind="outlined"
          label={t("today.clockOut")}
          disabled={!isIn}
          onPress={clockOut}
          style={layout.half}
        />
      </View>
      <View style={layout.wrap}>
        <Tile
          icon={LogIn}
          label={t("shift.start")}
          value={shift ? formatTime(shift.start) : NO_TIME}
          onPress={edit}
        />
        <Tile
          icon={LogOut}
          label={t("shift.end")}
          value={shift?.end ? formatTime(shift.end) : NO_TIME}
          onPress={edit}
        />
        <Tile
          icon={Clock}
          label={t("today.worked")}
          value={shift ? clockText(workedMinutes).replace(/^0/, "") : NO_TIME}
          onPress={edit}
        />
      </View>
      {extras && <ExtrasSheet extras={extras} onClose={closeExtras} />}
    </>
  );
}
