import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/common/Button";
import Card from "../../components/common/Card";
import Notice from "../../components/common/Notice";
import Screen, { Body } from "../../components/common/Screen";
import TextField from "../../components/common/TextField";
import BackupContents from "../../components/settings/BackupContents";
import RestoreSources from "../../components/settings/RestoreSources";
import useRestore from "../../hooks/settings/useRestore";

export default function RestoreScreen({ route }) {
  const { t } = useTranslation();
  const restore = useRestore(route.params);
  const [code, setCode] = useState("");
  const { step, problem, isBusy } = restore;
  const { file, contents } = step;

  const footer = (file || contents) && (
    <>
      <Button
        label={t(contents ? "restore.confirm" : "restore.open")}
        disabled={isBusy}
        onPress={contents ? restore.restore : () => restore.enterCode(code)}
      />
      <Button
        kind="quiet"
        label={t("restore.another")}
        disabled={isBusy}
        onPress={restore.chooseAnother}
      />
    </>
  );
  return (
    <Screen title={t("restore.title")}>
      <Body footer={footer}>
        {problem && <Notice tone="danger" text={problem} />}
        {!file && !contents && <RestoreSources restore={restore} />}
        {file && !contents && (
          <Card>
            <TextField
              label={t("backup.code")}
              hint={t("restore.codeHint")}
              error={restore.codeError}
              autoCapitalize="characters"
              autoCorrect={false}
              value={code}
              onChange={setCode}
            />
          </Card>
        )}
        {contents && <BackupContents contents={contents} />}
        {isBusy && <Notice text={t("restore.working")} />}
      </Body>
    </Screen>
  );
}
