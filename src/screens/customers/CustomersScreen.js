import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Plus } from "../../assets/icons";
import { GUTTER } from "../../assets/theme";
import Loaded from "../../components/common/Loaded";
import Screen from "../../components/common/Screen";
import TextField from "../../components/common/TextField";
import CustomerList from "../../components/customers/CustomerList";
import useCustomerList from "../../hooks/customers/useCustomerList";
import useReminders from "../../hooks/customers/useReminders";
import useShops from "../../hooks/shop/useShops";

export default function CustomersScreen({ navigation }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const [section, setSection] = useState("everyone");
  const shows = query.trim() === "" ? section : "matches";
  const reminders = useReminders(useShops().shop.id);
  const list = useCustomerList(
    shows,
    shows === "notSeen" ? { notSeenSince: reminders.data?.notSeenSince } : { query },
  );
  const readMore = () => list.fetchNextPage({ cancelRefetch: false });

  const results = (found) => (
    <CustomerList
      {...found}
      reminders={reminders.data}
      onShow={setSection}
      onEndReached={readMore}
    />
  );
  return (
    <Screen
      title={t("tabs.Customers")}
      action={{
        icon: Plus,
        label: t("customers.add"),
        onPress: () => navigation.navigate("CustomerEditor", {}),
      }}
    >
      <View style={styles.search}>
        <TextField
          hideLabel
          isPrivate
          inputMode="search"
          label={t("customers.search")}
          placeholder={t("customers.search")}
          value={query}
          onChange={setQuery}
        />
      </View>
      <Loaded query={reminders}>{() => <Loaded query={list}>{results}</Loaded>}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: GUTTER, paddingTop: 12 } });
