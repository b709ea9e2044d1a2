import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { layout } from "../../assets/theme";
import useCustomerMatches from "../../hooks/customers/useCustomerMatches";
import Chip from "../common/Chip";
import { FormText } from "../common/FormFields";

const MOST_MATCHES = 6;
const DIRTY = { shouldDirty: true };

export default function CustomerField({ recent, deleted, onPick }) {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const [customerId, typedName] = useWatch({ name: ["customerId", "customerName"] });
  const query = typedName.trim();
  const isSearching = query !== "" && !recent.some(({ id }) => id === customerId);
  const matches = useCustomerMatches(query, isSearching);
  const options = isSearching ? (matches ?? []).slice(0, MOST_MATCHES) : recent;
  const isNew =
    query !== "" && !customerId && matches && !matches.some(({ name }) => name === query);

  function pick(customer) {
    const { id, name } = customer;
    const isUndo = id === customerId;
    setValue("customerId", isUndo ? null : id, DIRTY);
    setValue("customerName", isUndo ? "" : name, DIRTY);
    onPick(isUndo ? null : customer);
  }

  return (
    <View style={layout.tight}>
      <FormText
        name="customerName"
        label={t("visit.customer")}
        placeholder={
          deleted && customerId ? t("customers.deleted") : t("visit.customerPlaceholder")
        }
        hint={isNew && t("visit.newCustomer", { name: query })}
        onChange={() => setValue("customerId", null, DIRTY)}
      />
      {options.length > 0 && (
        <View style={layout.wrap}>
          {options.map((customer) => (
            <Chip
              key={customer.id}
              role="checkbox"
              label={customer.name}
              checked={customer.id === customerId}
              onPress={() => pick(customer)}
            />
          ))}
        </View>
      )}
    </View>
  );
}
