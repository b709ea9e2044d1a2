import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { layout } from "../../assets/theme";
import { typedCycleOf } from "../../domain/shop/rules/inputs";
import { fieldErrorText } from "../../helpers/errorText";
import { optionName } from "../../helpers/ruleWords/phrases";
import Chip from "../common/Chip";
import Choice from "../common/Choice";
import { FormPicker, FormText, FormToggle } from "../common/FormFields";
import Labelled from "../common/Labelled";
import PayDayFields from "../pay/PayDayFields";
import SheetChoice from "./SheetChoice";
import ShopNameField from "./ShopNameField";

const KEYPADS = {
  yen: { kind: "yen" },
  percent: { kind: "percent" },
  multiple: { kind: "percent" },
  ratio: { kind: "count", unit: "%" },
  points: { kind: "decimal" },
  hourCount: { kind: "decimal" },
};

const Picker = ({ field, mode = "time", shop: _, ...props }) => (
  <FormPicker mode={mode} clearable={field.blank === null} {...props} />
);

function OneOf({ field, name, shop, label, hint }) {
  const { field: input, fieldState } = useController({ name });
  const Options = field.of === "measure" ? SheetChoice : Choice;
  return (
    <Labelled hint={hint} error={fieldErrorText(fieldState.error)}>
      <Options
        label={label}
        options={field.options}
        labelOf={(option) => optionName(field, option, shop.terms)}
        value={input.value}
        onChange={input.onChange}
      />
    </Labelled>
  );
}

function AnyOf({ field, name, shop, label }) {
  const { value, onChange } = useController({ name }).field;
  return (
    <Labelled label={label}>
      <View role="group" aria-label={label} style={layout.wrap}>
        {field.options.map((option) => {
          const checked = value.includes(option);
          return (
            <Chip
              key={option}
              role="checkbox"
              checked={checked}
              label={optionName(field, option, shop.terms)}
              onPress={() =>
                onChange(checked ? value.filter((each) => each !== option) : [...value, option])
              }
            />
          );
        })}
      </View>
    </Labelled>
  );
}

function PayDays() {
  const cycle = typedCycleOf(useWatch());
  return (
    <View style={layout.stack}>
      <PayDayFields cycle={cycle} />
    </View>
  );
}

/** The control for each type of field. */
const CONTROLS = {
  text: ({ name, label, hint }) => <FormText name={name} label={label} hint={hint} />,
  shopName: ShopNameField,
  number: ({ field, shop: _, ...props }) =>
    field.kind === "cutoff" ? (
      <Picker field={field} {...props} />
    ) : (
      <FormText kind="count" {...KEYPADS[field.kind]} {...props} />
    ),
  clock: Picker,
  date: (props) => <Picker mode="date" {...props} />,
  choice: OneOf,
  several: AnyOf,
  toggle: ({ name, label, hint }) => (
    <Labelled hint={hint}>
      <FormToggle name={name} label={label} />
    </Labelled>
  ),
  payDays: PayDays,
};

export default function RuleInput({ field, name, shop }) {
  const { t } = useTranslation();
  // A field that a later choice brings in has no text in the form yet.
  useController({ name, defaultValue: field.startsAs ?? "" });
  const Control = CONTROLS[field.type];
  const words = (key) => (key ? t(key) : undefined);
  return (
    <Control
      field={field}
      name={name}
      shop={shop}
      label={words(field.label)}
      hint={words(field.hint)}
    />
  );
}
