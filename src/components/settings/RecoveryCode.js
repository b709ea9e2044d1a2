import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Copy } from "../../assets/icons";
import { themedStyles } from "../../assets/theme";
import usePassText from "../../hooks/common/usePassText";
import Button from "../common/Button";
import Txt from "../common/Txt";

export default function RecoveryCode({ code }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { copy } = usePassText();
  return (
    <>
      <Txt>{t("backup.codeHint")}</Txt>
      <View role="group" aria-label={t("backup.code")} style={styles.code}>
        <Txt selectable variant="title" center>
          {code.replace(/^(.{19})-/, "$1\n")}
        </Txt>
      </View>
      <Button kind="quiet" icon={Copy} label={t("backup.copyCode")} onPress={() => copy(code)} />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  code: { padding: 12, borderRadius: 14, backgroundColor: colors.tint },
}));
