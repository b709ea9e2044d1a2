import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ClipboardPaste, LifeBuoy, ListChecks, Share2 } from "../../assets/icons";
import { themedStyles } from "../../assets/theme";
import Button from "../common/Button";
import IconBadge from "../common/IconBadge";
import Touch from "../common/Touch";
import Txt from "../common/Txt";

/** The screens that a period's pay check leads to. */
export default function PeriodLinks({ account: { state }, readOnly, go }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const link = (icon, label, onPress) => (
    <Touch onPress={onPress} style={styles.link}>
      <IconBadge icon={icon} size={36} />
      <Txt variant="label" tone="accent" center style={styles.name}>
        {label}
      </Txt>
    </Touch>
  );
  return (
    <>
      {(state === "short" || state === "unpaid") && (
        <Button kind="quiet" icon={LifeBuoy} label={t("pay.whereToAsk")} onPress={go.whereToAsk} />
      )}
      <View style={styles.links}>
        {link(ListChecks, t("compare.open"), go.compare)}
        {!readOnly && link(ClipboardPaste, t("compare.paste"), go.paste)}
        {link(Share2, t("report.open"), go.report)}
      </View>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  links: {
    flexDirection: "row",
    gap: 4,
    paddingTop: 12,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  link: { flexGrow: 1, flexShrink: 1, alignItems: "center", gap: 4 },
  name: { fontSize: 12 },
}));
