import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Copy, MessageCircle, RotateCcw } from "../../assets/icons";
import { layout } from "../../assets/theme";
import { TEMPLATES } from "../../domain/drafts";
import usePassText from "../../hooks/common/usePassText";
import useVeil from "../../hooks/common/useVeil";
import useDraft from "../../hooks/customers/useDraft";
import Button from "../common/Button";
import Card from "../common/Card";
import Choice from "../common/Choice";
import Notice from "../common/Notice";
import { Body } from "../common/Screen";
import TextField from "../common/TextField";
import Txt from "../common/Txt";
import ImproveCard from "./ImproveCard";
import MemoPhrases from "./MemoPhrases";

export default function DraftForm({ drafts }) {
  const { t } = useTranslation();
  const draft = useDraft(drafts);
  const pass = usePassText();
  const veil = useVeil();

  // The draft itself has scrolled away by the time she adds to it.
  const footer = (
    <>
      {draft.added && (
        <Notice tone="success" text={t("draft.added")}>
          <Txt variant="small" numberOfLines={3}>
            {veil(draft.added)}
          </Txt>
        </Notice>
      )}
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
          onPress={() => pass.share(draft.text)}
          style={layout.grow}
        />
      </View>
    </>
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
          isPrivate
          lines={7}
          label={t("draft.text")}
          hint={t("draft.textHint")}
          error={draft.error}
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
      <MemoPhrases
        memo={drafts.customer.memo}
        isMentioned={draft.mentions}
        onToggle={draft.togglePhrase}
      />
      <ImproveCard draft={draft} />
    </Body>
  );
}
