import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Pause, Play } from "../../assets/icons";
import { layout } from "../../assets/theme";
import { formatDuration, formatTime, joinParts } from "../../helpers/format";
import Button from "../common/Button";
import { Hint } from "../common/Card";

export default function StandbyButton({ since, minutes, onChange }) {
  const { t } = useTranslation();
  const status = joinParts([
    since && t("today.standbySince", { time: formatTime(since) }),
    minutes > 0 && t("today.standbySoFar", { time: formatDuration(minutes) }),
  ]);
  return (
    <View style={layout.tight}>
      <Button
        kind={since ? "filled" : "outlined"}
        icon={since ? Play : Pause}
        label={t(since ? "today.stopStandby" : "today.startStandby")}
        onPress={() => onChange(!since)}
      />
      {status !== "" && <Hint center>{status}</Hint>}
    </View>
  );
}
