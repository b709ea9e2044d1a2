import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import dayjs from "dayjs";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Platform, View } from "react-native";
import { X } from "../../assets/icons";
import { layout, useColors } from "../../assets/theme";
import { formatDate } from "../../helpers/format";
import Button from "./Button";
import IconButton from "./IconButton";
import useInputStyles from "./inputStyles";
import Labelled from "./Labelled";
import Sheet from "./Sheet";
import Touch from "./Touch";
import Txt from "./Txt";

const MODES = {
  time: {
    pattern: "HH:mm",
    show: (text) => text,
    read: (text) => (text ? dayjs(`2000-01-01T${text}`) : dayjs()),
  },
  date: {
    pattern: "YYYY-MM-DD",
    show: (text) => formatDate(text, "fullDay"),
    read: (text) => dayjs(text || undefined),
  },
};

/** A "time" (HH:mm) or a "date" (YYYY-MM-DD), chosen with the phone's own picker. */
export default function PickerField({
  mode,
  label,
  hint,
  error,
  half,
  placeholder,
  clearable,
  value,
  onChange,
}) {
  const { t, i18n } = useTranslation();
  const styles = useInputStyles();
  const { scheme } = useColors();
  const [spinning, setSpinning] = useState(null);
  const { pattern, show, read } = MODES[mode];
  const choose = (date) => onChange(dayjs(date).format(pattern));

  function open() {
    Keyboard.dismiss();
    const start = read(value).toDate();
    if (Platform.OS !== "android") return setSpinning(start);
    DateTimePickerAndroid.open({
      mode,
      value: start,
      is24Hour: true,
      onValueChange: (_, date) => choose(date),
    });
  }

  return (
    <Labelled label={label} hint={hint} error={error} half={half}>
      <View style={layout.row}>
        <Touch
          aria-label={label}
          aria-valuetext={value}
          onPress={open}
          style={[styles.box, layout.fill, error && styles.invalid]}
        >
          <Txt tone={value ? "text" : "muted"}>{value ? show(value) : placeholder}</Txt>
        </Touch>
        {clearable && value ? (
          <IconButton icon={X} size={18} label={t("common.clear")} onPress={() => onChange("")} />
        ) : null}
      </View>
      {spinning && (
        // Dragging belongs to the wheel.
        <Sheet draggable={false} title={label} onClose={() => setSpinning(null)}>
          <DateTimePicker
            mode={mode}
            display="spinner"
            locale={i18n.language}
            themeVariant={scheme}
            value={spinning}
            onValueChange={(_, date) => setSpinning(date)}
          />
          <Button
            label={t("common.done")}
            onPress={() => {
              choose(spinning);
              setSpinning(null);
            }}
          />
        </Sheet>
      )}
    </Labelled>
  );
}
