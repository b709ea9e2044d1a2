import { useTranslation } from "react-i18next";
import { Eye, EyeOff } from "../../assets/icons";
import { useIsVeiled } from "../../hooks/common/useVeil";
import usePrivacy from "../../hooks/settings/usePrivacy";
import IconButton from "./IconButton";

export default function VeilButton() {
  const { t } = useTranslation();
  const isVeiled = useIsVeiled();
  const { choose } = usePrivacy();
  return (
    <IconButton
      icon={isVeiled ? EyeOff : Eye}
      tone={isVeiled ? "accent" : "text"}
      label={t(isVeiled ? "privacy.show" : "privacy.hide")}
      onPress={() => choose({ veils: !isVeiled })}
    />
  );
}
