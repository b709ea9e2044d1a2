import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Copy, FileText, Share2 } from "../../assets/icons";
import { layout } from "../../assets/theme";
import { ownLabelsOf } from "../../domain/export/ownLabels";
import { reportOf } from "../../domain/export/report";
import { fullText, shortText } from "../../helpers/reportText";
import usePassText from "../../hooks/common/usePassText";
import Button from "../common/Button";
import Card, { Hint } from "../common/Card";
import Choice from "../common/Choice";
import { MenuGroup, MenuItem } from "../common/Menu";
import { Body } from "../common/Screen";
import Txt from "../common/Txt";
import OwnLabels from "./OwnLabels";

const TEXTS = { short: shortText, full: fullText };

export default function ReportView({ view, onDocument }) {
  const { t } = useTranslation();
  const pass = usePassText();
  const [length, setLength] = useState("short");
  const [ticked, setTicked] = useState([]);
  const report = reportOf(view, ticked);
  const text = TEXTS[length](report);

  const footer = (
    <View style={layout.wrap}>
      <Button
        kind="outlined"
        icon={Copy}
        label={t("common.copy")}
        onPress={() => pass.copy(text)}
        style={layout.half}
      />
      <Button
        icon={Share2}
        label={t("common.share")}
        onPress={() => pass.share(text)}
        style={layout.half}
      />
    </View>
  );
  return (
    <Body footer={footer}>
      <Choice
        hideLabel
        label={t("report.length")}
        options={Object.keys(TEXTS)}
        labelOf={(option) => t(`report.lengths.${option}`)}
        value={length}
        onChange={setLength}
      />
      <Card>
        <Txt selectable variant={length === "short" ? "body" : "small"}>
          {text}
        </Txt>
      </Card>
      <Hint>{t("report.hint")}</Hint>
      <OwnLabels
        labels={ownLabelsOf(view.input.entries, [view.payslip])}
        ticked={ticked}
        onChange={setTicked}
      />
      <MenuGroup>
        <MenuItem
          icon={FileText}
          label={t("document.title")}
          hint={t("document.hint")}
          onPress={onDocument}
        />
      </MenuGroup>
    </Body>
  );
}
