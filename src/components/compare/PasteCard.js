import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { ClipboardPaste, Undo2 } from "../../assets/icons";
import { layout } from "../../assets/theme";
import { unplacedAmong } from "../../domain/payslip/form";
import Button from "../common/Button";
import Card from "../common/Card";
import Chip from "../common/Chip";
import Notice from "../common/Notice";
import TextField from "../common/TextField";
import Txt from "../common/Txt";

function Filled({ reading: { figures } }) {
  const { t } = useTranslation();
  const others = unplacedAmong(useWatch({ name: "extraLines" }));
  const text = t("compare.pasting.filled", { count: Object.keys(figures).length });
  return (
    <Notice tone="success" text={text}>
      {others.length > 0 && (
        <Txt variant="small">{t("compare.pasting.others", { count: others.length })}</Txt>
      )}
    </Notice>
  );
}

/** It starts open if there is a `firstText`, even an empty one. */
export default function PasteCard({ pasting, firstText }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(firstText !== undefined);
  const [text, setText] = useState(firstText ?? "");

  async function read(typedText) {
    if (!(await pasting.paste(typedText))) return;
    Keyboard.dismiss();
    setText("");
    setOpen(false);
  }
  function change(typedText) {
    setText(typedText);
    pasting.clearError();
  }

  if (!isOpen) {
    const { reading, undo } = pasting;
    const label = t(reading ? "compare.pasting.more" : "compare.paste");
    return (
      <>
        {reading && <Filled reading={reading} />}
        <View style={layout.wrap}>
          <Chip icon={ClipboardPaste} label={label} onPress={() => setOpen(true)} />
          {reading && <Chip icon={Undo2} label={t("compare.pasting.undo")} onPress={undo} />}
        </View>
      </>
    );
  }
  return (
    <Card title={t("compare.paste")} hint={t("compare.pasting.hint")}>
      <Button
        kind="outlined"
        icon={ClipboardPaste}
        label={t("compare.pasting.fromClipboard")}
        onPress={() => read()}
      />
      <TextField
        isPrivate
        label={t("compare.pasting.text")}
        lines={3}
        autoCorrect={false}
        error={pasting.error}
        value={text}
        onChange={change}
      />
      {text !== "" && (
        <Button kind="outlined" label={t("compare.pasting.read")} onPress={() => read(text)} />
      )}
    </Card>
  );
}
