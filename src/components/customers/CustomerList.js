import { useNavigation } from "@react-navigation/native";
import { useLayoutEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Cake, Plus, Users } from "../../assets/icons";
import { daysBetween } from "../../domain/calendar";
import { BIRTHDAY_WINDOW_DAYS, initialOf } from "../../domain/customers";
import { formatBirthday, joinParts } from "../../helpers/format";
import { customerMarks } from "../../helpers/recordWords";
import useOpen from "../../hooks/common/useOpen";
import useVeil from "../../hooks/common/useVeil";
import { SHOWN_PER_SECTION } from "../../hooks/customers/useReminders";
import Button from "../common/Button";
import IconBadge from "../common/IconBadge";
import List from "../common/List";
import { Caption } from "../common/Menu";
import Message from "../common/Message";
import StripedRow from "../common/StripedRow";

/** The list's items: captions, customers and a button at the end of a shortened section. */
function itemsOf(shows, customers, reminders, t) {
  const section = (name, caption, rows, total = rows.length) => [
    ...(caption && rows.length > 0 ? [{ key: name, type: "caption", caption }] : []),
    ...rows.map((customer) => ({
      key: `${name}-${customer.id}`,
      type: "customer",
      section: name,
      customer,
    })),
    ...(total > rows.length
      ? [
          {
            key: `${name}-more`,
            type: "more",
            section: name,
            label: t("customers.showAll", { count: total }),
          },
        ]
      : []),
  ];
  if (shows === "matches") return section("all", null, customers);

  const { birthdays, notSeen, notSeenCount, dormantDays } = reminders;
  const captions = {
    notSeen: t("customers.notSeen", { count: dormantDays }),
    birthdays: t("customers.birthdays", { count: BIRTHDAY_WINDOW_DAYS }),
  };
  if (shows !== "everyone") {
    const back = {
      key: "back",
      type: "more",
      section: "everyone",
      label: t("customers.showEveryone"),
    };
    return [back, ...section(shows, captions[shows], shows === "notSeen" ? customers : birthdays)];
  }
  return [
    ...section("notSeen", captions.notSeen, notSeen, notSeenCount),
    ...section(
      "birthdays",
      captions.birthdays,
      birthdays.slice(0, SHOWN_PER_SECTION),
      birthdays.length,
    ),
    ...section("all", t("customers.all"), customers),
  ];
}

function CustomerRow({ section, today, onOpen, ...customer }) {
  const { t } = useTranslation();
  const veil = useVeil();
  const { id, name, reading, hasNamesake, lastVisitOn, birthday, daysUntil } = customer;
  const marks = hasNamesake ? customerMarks(customer) : reading;

  function detail() {
    if (section === "birthdays") {
      const when =
        daysUntil === 0
          ? t("customers.birthdayToday")
          : t("customers.inDays", { count: daysUntil });
      return joinParts([formatBirthday(birthday), when]);
    }
    if (!lastVisitOn) return t("customers.noVisits");
    const count = daysBetween(lastVisitOn, today);
    return count > 0 ? t("customers.seenDaysAgo", { count }) : t("customers.seenToday");
  }

  return (
    <StripedRow
      stripe={section === "all" ? "card" : "heroFrom"}
      lead={
        <IconBadge
          size={36}
          icon={section === "birthdays" ? Cake : null}
          text={initialOf(veil(name))}
        />
      }
      title={veil(name)}
      details={[marks && veil(marks), detail()]}
      onPress={() => onOpen(id)}
    />
  );
}

/** `shows` is "everyone", "matches", or one whole section: "notSeen" or "birthdays". */
export default function CustomerList({
  shows,
  search,
  customers,
  reminders,
  onShow,
  onEndReached,
}) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const open = useOpen();
  const list = useRef(null);
  useLayoutEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [shows, search]);

  function renderItem({ item: { type, caption, label, section, customer } }) {
    if (type === "caption") return <Caption>{caption}</Caption>;
    if (type === "more")
      return <Button kind="quiet" label={label} onPress={() => onShow(section)} />;
    return (
      <CustomerRow {...customer} section={section} today={reminders.today} onOpen={open.customer} />
    );
  }

  const empty =
    shows === "matches" ? (
      <Message icon={Users} title={t("customers.noMatch")} text={t("customers.noMatchHint")} />
    ) : (
      <Message
        icon={Users}
        title={t("customers.empty")}
        text={t("customers.emptyHint")}
        action={{
          icon: Plus,
          label: t("customers.addFirst"),
          onPress: () => navigate("CustomerEditor", {}),
        }}
      />
    );
  return (
    <List
      ref={list}
      data={itemsOf(shows, customers, reminders, t)}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      ListEmptyComponent={empty}
      onEndReached={onEndReached}
    />
  );
}
