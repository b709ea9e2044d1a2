import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { comparisonRows } from "../../helpers/backupWords";
import { formatSavedAt, joinList } from "../../helpers/format";
import Card, { Hint } from "../common/Card";
import Notice from "../common/Notice";
import Txt from "../common/Txt";

/** What a backup holds, beside what the phone does. */
export default function BackupContents({ contents }) {
  const { t } = useTranslation();
  const { savedAt, phone, shortfalls, hasOtherCode } = contents;
  const parts = joinList(shortfalls.map((part) => t(`restore.counts.${part}`)));

  return (
    <Card title={t("restore.savedAt", { date: formatSavedAt(savedAt) })}>
      {shortfalls.length > 0 && <Notice tone="danger" text={t("restore.holdsLess", { parts })} />}
      {phone && (
        <View style={styles.row}>
          <View style={styles.name} />
          <Hint style={styles.figure}>{t("restore.inBackup")}</Hint>
          <Hint style={styles.figure}>{t("restore.onPhone")}</Hint>
        </View>
      )}
      {comparisonRows(contents).map(({ title, inBackup, onPhone, isLess }) => (
        <View key={title} role="group" aria-label={title} style={styles.row}>
          <Txt style={styles.name}>{title}</Txt>
          <Txt variant="strong" tone={isLess ? "danger" : "text"} style={styles.figure}>
            {inBackup}
          </Txt>
          {phone && <Txt style={styles.figure}>{onPhone}</Txt>}
        </View>
      ))}
      {phone && <Notice text={t("restore.replaces")} />}
      {hasOtherCode && <Notice text={t("restore.keepsCode")} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "baseline", gap: 8 },
  name: { flex: 1 },
  figure: { flex: 1, textAlign: "right" },
});
