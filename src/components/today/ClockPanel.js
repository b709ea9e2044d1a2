import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Clock, LogIn, LogOut, Undo2 } from "../../assets/icons";
import { layout } from "../../assets/theme";
import { clockText } from "../../domain/calendar";
import { isJustNow } from "../../domain/shifts/habits";
import { isUntimed } from "../../domain/shifts/times";
import { formatTime } from "../../helpers/format";
import Button from "../common/Button";
import Notice from "../common/Notice";
import Tile from "../common/Tile";
import ResumeSheet from "./ResumeSheet";
import StandbyButton from "./StandbyButton";

const NO_TIME = "–:–";

function TimeTiles({ today: { shifts, running, plan, workedMinutes }, onOpen }) {
  const { t } = useTranslation();
  const shift =
    shifts.find(({ id }) => id === running?.id) ??
    shifts.findLast((each) => !isUntimed(each) && each.id !== plan?.id);
  const hasEnded = shift?.end && shift.id !== plan?.id;
  const worked = clockText(workedMinutes).replace(/^0/, "");
  const tiles = [
    [LogIn, t("shift.start"), shift && formatTime(shift.start)],
    [LogOut, t("shift.end"), hasEnded && formatTime(shift.end)],
    [Clock, t("today.worked"), (hasEnded || shift?.id === running?.id) && shift && worked],
  ];
  return (
    <View style={layout.wrap}>
      {tiles.map(([icon, label, value]) => (
        <Tile
          key={label}
          icon={icon}
          label={label}
          value={value || NO_TIME}
          onPress={shift && onOpen}
        />
      ))}
    </View>
  );
}

export default function ClockPanel({ shop, shops, today, clock, onOpen }) {
  const { t } = useTranslation();
  const { running, plan, forgotten, justLeft, terms, standbyMinutes } = today;
  const isIn = running?.shopId === shop.id;
  const elsewhere = running && !isIn && shops.find(({ id }) => id === running.shopId);
  const hasStandby = terms.time.standbyRate !== null || Boolean(running?.standbySince);

  return (
    <>
      {elsewhere && <Notice text={t("today.elsewhere", { name: elsewhere.name })} />}
      <View style={layout.wrap}>
        <Button
          tall
          icon={LogIn}
          kind={isIn ? "outlined" : "filled"}
          label={t("today.clockIn")}
          disabled={Boolean((running && running.id !== plan?.id) || forgotten || shop.readOnly)}
          onPress={() => clock.clockIn()}
          style={layout.half}
        />
        <Button
          tall
          icon={LogOut}
          kind="outlined"
          label={t("today.clockOut")}
          disabled={!isIn}
          onPress={() => clock.clockOut()}
          style={layout.half}
        />
      </View>
      {justLeft && isJustNow(justLeft.away) && !shop.readOnly && (
        <Button
          kind="quiet"
          icon={Undo2}
          label={t("today.undoClockOut")}
          onPress={() => clock.resume(justLeft?.shiftId)}
        />
      )}
      {isIn && hasStandby && !shop.readOnly && (
        <StandbyButton
          since={running.standbySince}
          minutes={standbyMinutes}
          onChange={clock.setStandby}
        />
      )}
      <TimeTiles today={today} onOpen={onOpen} />
      {clock.earlier && <ResumeSheet earlier={clock.earlier} clock={clock} />}
    </>
  );
}
