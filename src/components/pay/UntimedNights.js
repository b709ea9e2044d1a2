import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Clock } from "../../assets/icons";
import { layout } from "../../assets/theme";
import { byStart, isUntimed } from "../../domain/shifts/times";
import { countsTime } from "../../domain/shop/rules/time";
import { formatDate } from "../../helpers/format";
import useOpen from "../../hooks/common/useOpen";
import Chip from "../common/Chip";
import Notice from "../common/Notice";

/** Nights whose hours are missing from the statement, which could then match a short payslip. */
export default function UntimedNights({ input }) {
  const { t } = useTranslation();
  const open = useOpen();
  const untimed = countsTime(input) ? input.shifts.filter(isUntimed).sort(byStart) : [];
  if (untimed.length === 0) return null;
  return (
    <Notice tone="danger" text={t("pay.untimed")}>
      <View style={layout.wrap}>
        {untimed.map(({ id, businessDate }) => (
          <Chip
            key={id}
            icon={Clock}
            label={formatDate(businessDate)}
            onPress={() => open.shift(id)}
          />
        ))}
      </View>
    </Notice>
  );
}
