import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Copy, MessageCircle, Plus, RotateCcw, Sparkles } from "../../assets/icons";
import { layout } from "../../assets/theme";
import { memoPhrases, TEMPLATES } from "../../domain/drafts";
import usePassText from "../../hooks/common/usePassText";
import useDraft from "../../hooks/customers/useDraft";
import Button from "../common/Button";
import Card from "../common/Card";
import Chip from "../common/Chip";
import Choice from "../common/Choice";
import { Body } from "../common/Screen";
import TextField from "../common/TextField";

export default function DraftForm({ drafts }) {
  const { t } = useTranslation();
  const draft = useDraft(drafts);
  const pass = usePassText();
  const [line, setLine] = useState("");
  const phrases = memoPhrases(drafts.customer.memo);

  const footer = (
    <View style={layout.wrap}>
      <Button
        kind="outlined"
        icon={Copy}
        label={t("common.copy")}
        onPress={() => pass.copy(draft.text)}
        style={layout.grow}
      />
      <Button
        icon={MessageCircle}
        label={t("draft.openApp")}
        onPress={() => pass.message(draft.text)}
        style={layout.grow}
      />
    </View>
  );
  return (
    <Body footer={footer}>
      <Card>
        <Choice
          label={t("draft.template")}
          options={TEMPLATES}
          labelOf={(each) => t(`draft.templates.${each}`)}
          value={draft.template}
          onChange={draft.setTemplate}
        />
        <TextField
          lines={7}
          label={t("draft.text")}
          hint={t("draft.textHint")}
          error={draft.errors.text}
          value={draft.text}
          onChange={draft.change}
        />
        {draft.startOver && (
          <Button
            kind="quiet"
            icon={RotateCcw}
            label={t("draft.startOver")}
            onPress={draft.startOver}
          />
        )}
      </Card>
      <Card
        title={t("draft.fromMemo")}
        hint={t(phrases.length > 0 ? "draft.fromMemoHint" : "draft.noMemo")}
      >
        <View style={layout.wrap}>
          {phrases.map((phrase) => (
            <Chip key={phrase} icon={Plus} label={phrase} onPress={() => draft.addPhrase(phrase)} />
          ))}
        </View>
      </Card>
      <Card title={t("draft.improveTitle")}>
        <TextField
          label={t("draft.line")}
          hint={t("draft.lineHint")}
          error={draft.errors.line}
          value={line}
          onChange={setLine}
        />
        <Button
          kind="outlined"
          icon={Sparkles}
          label={t(draft.isImproving ? "draft.improving" : "draft.improve")}
          disabled={draft.isImproving}
          onPress={async () => (await draft.improve(line)) && setLine("")}
        />
      </Card>
    </Body>
  );
}
