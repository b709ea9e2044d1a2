import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CalendarPlus, Plus } from "../../assets/icons";
import { layout } from "../../assets/theme";
import Button from "../common/Button";

export default function AddButtons({ go }) {
  const { t } = useTranslation();
  const button = (icon, label, onPress) => (
    <Button kind="outlined" icon={icon} label={label} onPress={onPress} style={layout.grow} />
  );
  return (
    <View style={layout.wrap}>
      {button(CalendarPlus, t("shift.add"), go.addShift)}
      {button(Plus, t("entry.add"), go.addEntry)}
    </View>
  );
}
