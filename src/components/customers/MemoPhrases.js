import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Plus } from "../../assets/icons";
import { layout } from "../../assets/theme";
import { memoPhrases } from "../../domain/drafts";
import useVeil from "../../hooks/common/useVeil";
import Button from "../common/Button";
import Card from "../common/Card";
import Chip from "../common/Chip";

const AT_A_TIME = 30;

export default function MemoPhrases({ memo, isMentioned, onToggle }) {
  const { t } = useTranslation();
  const veil = useVeil();
  const [shown, setShown] = useState(AT_A_TIME);
  const phrases = memoPhrases(memo);
  return (
    <Card
      title={t("draft.fromMemo")}
      hint={t(phrases.length > 0 ? "draft.fromMemoHint" : "draft.noMemo")}
    >
      <View style={layout.wrap}>
        {phrases.slice(0, shown).map((phrase) => (
          <Chip
            key={phrase}
            role="checkbox"
            icon={Plus}
            label={veil(phrase)}
            checked={isMentioned(phrase)}
            onPress={() => onToggle(phrase)}
          />
        ))}
      </View>
      {phrases.length > shown && (
        <Button
          kind="quiet"
          label={t("draft.morePhrases", { count: phrases.length - shown })}
          onPress={() => setShown(shown + AT_A_TIME)}
        />
      )}
    </Card>
  );
}
