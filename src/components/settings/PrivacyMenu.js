import { useTranslation } from "react-i18next";
import { ExternalLink, Eye, Lock, ShieldCheck } from "../../assets/icons";
import useMakerLinks from "../../hooks/settings/useMakerLinks";
import usePrivacy from "../../hooks/settings/usePrivacy";
import { MenuGroup, MenuItem, MenuSwitch } from "../common/Menu";

export default function PrivacyMenu() {
  const { t } = useTranslation();
  const { locks, allowsScreenshots, canLock, blocksScreenshots, choose, setLock } = usePrivacy();
  const { policy } = useMakerLinks();
  return (
    <MenuGroup title={t("privacy.title")}>
      {canLock && (
        <MenuSwitch
          icon={Lock}
          label={t("privacy.lock")}
          hint={t("privacy.lockHint")}
          value={locks}
          onChange={setLock}
        />
      )}
      {blocksScreenshots && (
        <MenuSwitch
          icon={Eye}
          label={t("privacy.screenshots")}
          hint={t("privacy.screenshotsHint")}
          value={allowsScreenshots}
          onChange={(isOn) => choose({ allowsScreenshots: isOn })}
        />
      )}
      <MenuItem icon={ShieldCheck} label={t("settings.privacy")} hint={t("settings.privacyNote")} />
      {policy && (
        <MenuItem
          icon={ExternalLink}
          label={t("privacy.policy")}
          hint={policy.address}
          onPress={policy.open}
        />
      )}
    </MenuGroup>
  );
}
