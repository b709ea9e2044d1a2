import { useTranslation } from "react-i18next";
import { Plus, Sparkles } from "../../assets/icons";
import { MAX_POLISH_REPLY_LENGTH } from "../../constants/limits";
import useImprove from "../../hooks/customers/useImprove";
import Button from "../common/Button";
import Card from "../common/Card";
import Notice from "../common/Notice";
import TextField from "../common/TextField";
import Txt from "../common/Txt";

export default function ImproveCard({ draft }) {
  const { t } = useTranslation();
  const { line, setLine, error, improve, isImproving, reply, addWaiting } = useImprove(draft);
  return (
    <Card title={t("draft.improveTitle")}>
      {reply?.isCut && <Notice text={t("draft.replyCut", { limit: MAX_POLISH_REPLY_LENGTH })} />}
      {reply?.isUnchanged && <Notice text={t("draft.replyUnchanged")} />}
      {reply?.isWaiting && (
        <Notice text={t("draft.replyWaiting")}>
          <Txt selectable>{reply.text}</Txt>
          <Button kind="outlined" icon={Plus} label={t("draft.addReply")} onPress={addWaiting} />
        </Notice>
      )}
      <TextField
        isPrivate
        label={t("draft.line")}
        hint={t("draft.lineHint")}
        error={error}
        value={line}
        onChange={setLine}
      />
      <Button
        kind="outlined"
        icon={Sparkles}
        label={t(isImproving ? "draft.improving" : "draft.improve")}
        disabled={isImproving}
        onPress={improve}
      />
    </Card>
  );
}
