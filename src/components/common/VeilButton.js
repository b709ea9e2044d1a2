import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { Eye, EyeOff } from "../../assets/icons";
import { useIsVeiled } from "../../hooks/common/useVeil";
import usePrivacy from "../../hooks/settings/usePrivacy";
import IconButton from "./IconButton";

export default function VeilButton() {
  const { t } = useTranslation();
  const isVeiled = useIsVeiled();
  const { choose } = usePrivacy();

  function toggle() {
    // A field shows its text while it has the focus, and on a phone a tap elsewhere doesn't take it.
    if (!isVeiled) Keyboard.dismiss();
    choose({ veils: !isVeiled });
  }
  return (
    <IconButton
      icon={isVeiled ? EyeOff : Eye}
      tone={isVeiled ? "accent" : "text"}
      label={t(isVeiled ? "privacy.show" : "privacy.hide")}
      onPress={toggle}
    />
  );
}
