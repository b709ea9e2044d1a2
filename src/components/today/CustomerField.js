import { useEffect, useEffectEvent } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { layout } from "../../assets/theme";
import { customerMarks } from "../../helpers/recordWords";
import useVeil, { useIsVeiled } from "../../hooks/common/useVeil";
import useCustomerMatches from "../../hooks/today/useCustomerMatches";
import Chip from "../common/Chip";
import { FormText } from "../common/FormFields";

const DIRTY = { shouldDirty: true };

/** `onPick` is told whom the field means, whether she tapped a chip or typed the whole name. */
export default function CustomerField({ recent, deleted, onPick }) {
  const { t } = useTranslation();
  const { setValue, clearErrors } = useFormContext();
  // While names are hidden, she sees only those that she asks for by typing.
  const isVeiled = useIsVeiled();
  const veil = useVeil();
  const [customerId, typedName] = useWatch({ name: ["customerId", "customerName"] });
  const query = typedName.trim();
  const isSearching = query !== "" && !recent.some(({ id }) => id === customerId);
  const found = useCustomerMatches(query, isSearching);
  const options = isSearching ? (found?.matches ?? []) : recent;
  const isTyped = query !== "" && !customerId;
  const isNew = isTyped && found?.namesakes.length === 0;
  const named = isTyped ? found?.named : undefined;
  const meantId = customerId ?? named?.id;

  const tell = useEffectEvent(() =>
    onPick(named ?? options.find(({ id }) => id === customerId) ?? null),
  );
  useEffect(() => void tell(), [meantId]);

  function pick({ id, name }) {
    const isUndo = id === meantId;
    setValue("customerId", isUndo ? null : id, DIRTY);
    setValue("customerName", isUndo ? "" : name, DIRTY);
    clearErrors("customerName");
  }

  function labelOf(customer) {
    const { name, hasNamesake } = customer;
    const marks = hasNamesake && customerMarks(customer);
    return marks ? t("visit.withDetail", { name, detail: marks }) : name;
  }

  return (
    <View style={layout.tight}>
      <FormText
        isPrivate
        name="customerName"
        label={t("visit.customer")}
        placeholder={
          deleted && customerId ? t("customers.deleted") : t("visit.customerPlaceholder")
        }
        hint={isNew && t("visit.newCustomer", { name: veil(query) })}
        onChange={() => customerId && setValue("customerId", null, DIRTY)}
      />
      {options.length > 0 && (isTyped || !isVeiled) && (
        <View style={layout.wrap}>
          {options.map((customer) => (
            <Chip
              key={customer.id}
              role="checkbox"
              label={labelOf(customer)}
              checked={customer.id === meantId}
              onPress={() => pick(customer)}
            />
          ))}
        </View>
      )}
    </View>
  );
}
