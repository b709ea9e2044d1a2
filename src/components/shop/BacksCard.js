import { useFieldArray, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Plus } from "../../assets/icons";
import { layout } from "../../assets/theme";
import { STANDARD_BACKS } from "../../domain/pay";
import { blankBack } from "../../domain/shop/form";
import { newId } from "../../services/random";
import Card from "../common/Card";
import Chip from "../common/Chip";
import Fold from "../common/Fold";
import { FormText } from "../common/FormFields";
import Panel from "../common/Panel";
import Txt from "../common/Txt";
import TierList from "./TierList";

const path = (index, field) => `terms.backs.${index}.${field}`;

function BackTiers({ index }) {
  const { t } = useTranslation();
  return (
    <TierList
      name={path(index, "tiers")}
      title={t("shop.backTier")}
      from={{ kind: "count", label: t("shop.from.count") }}
      pay={{ key: "yen", kind: "yen", label: t("shop.yenEach") }}
    />
  );
}

/** Points that were typed stay in sight under any pay system, so an error in them can be put right. */
function PointsField({ index, label, counted }) {
  const name = path(index, "points");
  const isTyped = useWatch({ name }) !== "";
  return (counted || isTyped) && <FormText half name={name} kind="decimal" label={label} />;
}

export default function BacksCard() {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ name: "terms.backs", keyName: "key" });
  const [paySystem, slideBy] = useWatch({ name: ["paySystem", "terms.time.slideBy"] });
  const countsPoints = paySystem === "slide" && slideBy === "points";

  const rows = fields.map((back, index) => ({ ...back, index }));
  const standard = rows.filter((back) => STANDARD_BACKS.includes(back.id));
  const own = rows.filter((back) => !STANDARD_BACKS.includes(back.id));
  const percent = (index) => (
    <FormText half name={path(index, "rateBp")} kind="percent" label={t("shop.percentBack")} />
  );
  return (
    <Card title={t("shop.backs")} hint={t("shop.backsHint")}>
      <View style={layout.wrap}>
        {standard.map((back) => {
          const name = t(`backs.${back.id}`);
          return (
            <View key={back.key} style={[layout.wrap, countsPoints ? FULL : layout.half]}>
              <FormText half name={path(back.index, "yen")} kind="yen" label={name} />
              <PointsField
                index={back.index}
                label={t("shop.pointsFor", { name })}
                counted={countsPoints}
              />
            </View>
          );
        })}
      </View>

      {own.map((back, position) => (
        <Panel
          key={back.key}
          label={t("shop.ownBack", { number: position + 1 })}
          heading={<FormText name={path(back.index, "label")} label={t("shop.itemName")} />}
          onRemove={() => remove(back.index)}
        >
          <View style={layout.wrap}>
            <FormText half name={path(back.index, "yen")} kind="yen" label={t("shop.yenEach")} />
            {percent(back.index)}
            <PointsField index={back.index} label={t("shop.pointsEach")} counted={countsPoints} />
          </View>
          <BackTiers index={back.index} />
        </Panel>
      ))}
      <Chip
        icon={Plus}
        label={t("shop.addBack")}
        onPress={() => append(blankBack(newId()), { shouldFocus: false })}
      />

      <Fold
        label={t("shop.backDetails")}
        fields={standard.flatMap(({ index }) => [path(index, "rateBp"), path(index, "tiers")])}
        startsOpen={standard.some((back) => back.rateBp !== "" || back.tiers.length > 0)}
      >
        {standard.map(({ key, id, index }) => (
          <Panel key={key} label={t(`backs.${id}`)}>
            <Txt variant="strong">{t(`backs.${id}`)}</Txt>
            <View style={layout.wrap}>{percent(index)}</View>
            <BackTiers index={index} />
          </Panel>
        ))}
      </Fold>
    </Card>
  );
}

const FULL = { width: "100%" };
