import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Plus } from "../../assets/icons";
import { layout } from "../../assets/theme";
import Chip from "../common/Chip";
import { FormText } from "../common/FormFields";
import Panel from "../common/Panel";

/** Rows of "from this much, this pay". The first `skip` rows are shown elsewhere. */
export default function TierList({ name, title, from, pay: { key, ...pay }, skip = 0 }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ name });
  return (
    <>
      {fields.slice(skip).map((field, position) => {
        const index = position + skip;
        const inputs = (
          <View style={layout.wrap}>
            <View style={[layout.half, from.kind === "yen" && ROOM_FOR_MILLIONS]}>
              <FormText name={`${name}.${index}.min`} {...from} />
            </View>
            <FormText half name={`${name}.${index}.${key}`} {...pay} />
          </View>
        );
        return (
          <Panel
            key={field.id}
            label={`${title} ${position + 1}`}
            heading={inputs}
            onRemove={() => remove(index)}
          />
        );
      })}
      <Chip
        icon={Plus}
        label={t("shop.addTier", { title })}
        onPress={() => append({ min: "", [key]: "" })}
      />
    </>
  );
}

const ROOM_FOR_MILLIONS = { flexBasis: 136 };
