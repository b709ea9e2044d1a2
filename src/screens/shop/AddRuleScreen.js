import { useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import Screen, { Body } from "../../components/common/Screen";
import PickGroup from "../../components/shop/PickGroup";
import { PICK_GROUPS } from "../../domain/shop/rules/picks";

const GROUPS = Object.entries(PICK_GROUPS);
const FIRST_GROUPS = GROUPS.slice(0, 2);

export default function AddRuleScreen({ route: { params } }) {
  const { t } = useTranslation();
  const groups = useDeferredValue(GROUPS, FIRST_GROUPS);
  return (
    <Screen title={t("rules.add")}>
      <Body>
        {groups.map(([group, picks]) => (
          <PickGroup
            key={group}
            title={t(`rules.groups.${group}`)}
            shop={params.shop}
            picks={Object.keys(picks)}
          />
        ))}
      </Body>
    </Screen>
  );
}
