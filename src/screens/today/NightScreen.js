import { useTranslation } from "react-i18next";
import { ChevronRight } from "../../assets/icons";
import Loaded from "../../components/common/Loaded";
import Screen from "../../components/common/Screen";
import NightForm from "../../components/night/NightForm";
import ReadOnlyNight from "../../components/night/ReadOnlyNight";
import { addDays } from "../../domain/calendar";
import { isInRange } from "../../domain/shifts/times";
import { formatDate } from "../../helpers/format";
import useNight from "../../hooks/night/useNight";
import useReopening from "../../hooks/night/useReopening";
import useShops from "../../hooks/shop/useShops";

function titleOf(t, night, { add, justEndedId }) {
  if (justEndedId) return t("today.clockedOut");
  if (add) return t(add === "shift" ? "shift.add" : "entry.title");
  if (!night) return "";
  const pattern = night.date.slice(0, 4) === night.today.slice(0, 4) ? "day" : "fullDay";
  return t("today.businessDay", { date: formatDate(night.date, pattern) });
}

function Night({ navigation, params, onAside }) {
  const { t } = useTranslation();
  const { isReadOnly } = useShops();
  const query = useNight(params);
  const night = query.data;
  const readOnly = isReadOnly(night?.shop.id);
  const canGoOn =
    Boolean(night) && !params.justEndedId && isInRange(night.date) && night.date < night.today;
  const next = canGoOn
    ? { shopId: night.shop.id, date: addDays(night.date, 1), isNext: true }
    : null;
  const skip = next && {
    icon: ChevronRight,
    label: t("night.nextDay"),
    onPress: () => navigation.replace("Night", next),
  };

  return (
    <Screen title={titleOf(t, night, params)} action={params.add ? null : skip}>
      <Loaded query={query}>
        {(loaded) =>
          readOnly ? (
            <ReadOnlyNight night={loaded} />
          ) : (
            <NightForm night={loaded} params={params} canGoOn={canGoOn} onAside={onAside} />
          )
        }
      </Loaded>
    </Screen>
  );
}

export default function NightScreen({ navigation, route }) {
  const { round, params, reopenOn } = useReopening(route.params);
  return <Night key={round} navigation={navigation} params={params} onAside={reopenOn} />;
}
