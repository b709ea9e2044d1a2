import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { groupBy } from "../../domain/lists";
import { fieldErrorText } from "../../helpers/errorText";
import { ruleSheet } from "../../helpers/ruleSheet";
import BelowTheFold from "../common/BelowTheFold";
import { MenuGroup, MenuItem } from "../common/Menu";
import Notice from "../common/Notice";
import { RULE_ICONS } from "./ruleIcons";

const GROUPS_IN_VIEW = 3;

/** A shop's rule sheet: a row for each rule in force. Without `onOpen` it is only read. */
export default function RuleRows({ shop, problems = {}, onOpen }) {
  const { t } = useTranslation();
  const groups = [...groupBy(ruleSheet(shop), (rule) => rule.group)].map(([group, rules]) => (
    <MenuGroup key={group} title={t(`rules.groups.${group}`)}>
      {rules.map((rule) => (
        <View key={rule.key}>
          <MenuItem
            icon={RULE_ICONS[rule.kind]}
            label={rule.title}
            hint={rule.text}
            onPress={onOpen && (() => onOpen(rule))}
          />
          {problems[rule.key] && (
            <Notice tone="danger" text={fieldErrorText({ message: problems[rule.key] })} />
          )}
        </View>
      ))}
    </MenuGroup>
  ));
  return (
    <>
      {groups.slice(0, GROUPS_IN_VIEW)}
      <BelowTheFold>{groups.slice(GROUPS_IN_VIEW)}</BelowTheFold>
    </>
  );
}
