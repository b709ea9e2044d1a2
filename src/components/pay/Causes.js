import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Plus } from "../../assets/icons";
import { layout } from "../../assets/theme";
import { canAdopt } from "../../domain/shop/corrections";
import { formatEffect } from "../../helpers/comparisonWords";
import { explanationWords } from "../../helpers/differenceWords";
import useAdoptCause from "../../hooks/pay/useAdoptCause";
import Button from "../common/Button";
import { Hint } from "../common/Card";
import Panel from "../common/Panel";
import Txt from "../common/Txt";

/** Each setting that would explain it, for her to take on with one tap. */
const fixesOf = ({ causes }) =>
  causes
    .filter(canAdopt)
    .flatMap(({ alternatives, ...cause }) => [
      cause,
      ...alternatives.map((each) => ({ ...cause, ...each })),
    ]);

/** Guesses at a difference. `beforeTax` has been said already, so only another is added. */
export default function Causes({
  view,
  explanations,
  difference,
  beforeTax,
  readOnly,
  onAddEntry,
}) {
  const { t } = useTranslation();
  const noneHint = difference < 0 ? "causes.noneHint" : "causes.noneOverHint";
  const hasNoSingle = explanations.every(({ causes }) => causes.length > 1);
  const adopt = useAdoptCause(view.shop.id, view.period.start);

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
            {explanation.beforeTax !== beforeTax && (
              <Hint>{t("pay.beforeTaxIfSo", { amount: formatEffect(explanation.beforeTax) })}</Hint>
            )}
            {alternatives && <Hint>{alternatives}</Hint>}
            {!readOnly &&
              fixesOf(explanation).map((fix) => (
                <Button
                  key={fixLabel(fix)}
                  kind="outlined"
                  label={fixLabel(fix)}
                  onPress={() => adopt(fix)}
                />
              ))}
          </Panel>
        );
      })}
      {explanations.length > 0 && <Hint>{t("causes.onlyPossibilities")}</Hint>}
      {hasNoSingle && <Hint>{t(noneHint)}</Hint>}
      {hasNoSingle && !readOnly && difference < 0 && (
        <Button kind="outlined" icon={Plus} label={t("causes.logForgotten")} onPress={onAddEntry} />
      )}
    </View>
  );
}
