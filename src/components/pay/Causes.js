import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Plus } from "../../assets/icons";
import { layout } from "../../assets/theme";
import { explainDifference } from "../../domain/pay";
import { explanationWords } from "../../helpers/differenceWords";
import Button from "../common/Button";
import { Hint } from "../common/Card";
import Panel from "../common/Panel";
import Txt from "../common/Txt";

const OWN_SETTINGS = ["withholding", "rounding"];

/** Each setting that would explain it, for her to take on with one tap. */
const fixesOf = ({ causes }) =>
  causes
    .filter(({ kind }) => OWN_SETTINGS.includes(kind))
    .flatMap(({ alternatives, ...cause }) => [
      cause,
      ...alternatives.map((each) => ({ ...cause, ...each })),
    ]);

export default function Causes({ input, actualPaid, difference, onAdopt, onAddEntry }) {
  const { t } = useTranslation();
  const explanations = explainDifference(input, actualPaid);
  const fixLabel = ({ kind, name, roundingMinutes }) =>
    t(`causes.adopt.${kind}`, {
      method: name && t(`causes.methods.${name}`),
      minutes: roundingMinutes,
    });

  return (
    <View role="group" aria-label={t("causes.title")} style={layout.stack}>
      <Txt variant="strong">{t(explanations.length > 0 ? "causes.title" : "causes.none")}</Txt>
      {explanations.map((explanation, index) => {
        const { sentence, alternatives } = explanationWords(explanation, difference);
        return (
          <Panel key={index}>
            <Txt>{sentence}</Txt>
            {alternatives && <Hint>{alternatives}</Hint>}
            {onAdopt &&
              fixesOf(explanation).map((fix) => (
                <Button
                  key={fixLabel(fix)}
                  kind="outlined"
                  label={fixLabel(fix)}
                  onPress={() => onAdopt(fix)}
                />
              ))}
          </Panel>
        );
      })}
      <Hint>{t(explanations.length > 0 ? "causes.onlyPossibilities" : "causes.noneHint")}</Hint>
      {explanations.length === 0 && onAddEntry && (
        <Button kind="outlined" icon={Plus} label={t("causes.logForgotten")} onPress={onAddEntry} />
      )}
    </View>
  );
}
