import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { ClipboardPaste, Undo2 } from "../../assets/icons";
import Button from "../common/Button";
import Card from "../common/Card";
import Notice from "../common/Notice";
import TextField from "../common/TextField";
import Txt from "../common/Txt";

function Filled({ reading: { figures, others }, onUndo }) {
  const { t } = useTranslation();
  return (
    <>
      <Notice
        tone="success"
        text={t("compare.pasting.filled", { count: Object.keys(figures).length })}
      >
        {others.length > 0 && (
          <Txt variant="small">{t("compare.pasting.others", { count: others.length })}</Txt>
        )}
      </Notice>
      <Button kind="quiet" icon={Undo2} label={t("compare.pasting.undo")} onPress={onUndo} />
    </>
  );
}

export default function PasteCard({ pasting, startsOpen }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(startsOpen);
  const [text, setText] = useState("");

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
    return (
      <Card>
        {pasting.reading && <Filled reading={pasting.reading} onUndo={pasting.undo} />}
        <Button
          kind="quiet"
          icon={ClipboardPaste}
          label={t(pasting.reading ? "compare.pasting.more" : "compare.paste")}
          onPress={() => setOpen(true)}
        />
      </Card>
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
