import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CalendarDays, CalendarPlus, Pencil } from "../../assets/icons";
import { formatDate, formatSpan } from "../../helpers/format";
import { itemList } from "../../helpers/recordWords";
import { MenuItem } from "../common/Menu";
import Notice from "../common/Notice";
import Sheet from "../common/Sheet";

const ICONS = { thisPeriod: CalendarDays, nextPeriod: CalendarPlus, correction: Pencil };

/** Asks from when changed terms apply, and says what each answer would touch. */
export default function ScopeSheet({ choices, answer }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t("versions.fromWhen")} onClose={() => answer(null)}>
      {choices.map(({ scope, from, until, cycleFrom, unpriced }) => (
        <View key={scope}>
          <MenuItem
            icon={ICONS[scope]}
            label={t(`versions.scopes.${scope}`)}
            hint={`${formatSpan(from, until)}\n${t(`versions.scopeHints.${scope}`)}`}
            onPress={() => answer(scope)}
          />
          {cycleFrom > from && (
            <Notice text={t("versions.cycleWaits", { date: formatDate(cycleFrom, "fullDate") })} />
          )}
          {unpriced.length > 0 && (
            <Notice tone="danger" text={t("versions.unpriced", { items: itemList(unpriced) })} />
          )}
        </View>
      ))}
    </Sheet>
  );
}
