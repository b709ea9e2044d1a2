import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { layout } from "../../assets/theme";
import useCustomerMatches from "../../hooks/today/useCustomerMatches";
import Chip from "../common/Chip";
import { FormText } from "../common/FormFields";

const DIRTY = { shouldDirty: true };

export default function CustomerField({ recent, deleted, onPick }) {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const [customerId, typedName] = useWatch({ name: ["customerId", "customerName"] });
  const query = typedName.trim();
  const isSearching = query !== "" && !recent.some(({ id }) => id === customerId);
  const found = useCustomerMatches(query, isSearching);
  const options = isSearching ? (found?.matches ?? []) : recent;
  const isNew = query !== "" && !customerId && found && !found.named;

  function pick(customer) {
    const { id, name } = customer;
    const isUndo = id === customerId;
    setValue("customerId", isUndo ? null : id, DIRTY);
    setValue("customerName", isUndo ? "" : name, DIRTY);
    onPick(isUndo ? null : customer);
  }

  function typeOver() {
    if (!customerId) return;
    setValue("customerId", null, DIRTY);
    onPick(null);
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
        onChange={typeOver}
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
