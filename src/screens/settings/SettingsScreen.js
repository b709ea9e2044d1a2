import { useTranslation } from "react-i18next";
import {
  Bug,
  Clock,
  Cloud,
  Crown,
  FileSpreadsheet,
  History,
  Mail,
  Plus,
  RotateCcw,
  Store,
  UserRoundX,
} from "../../assets/icons";
import Choice from "../../components/common/Choice";
import { MenuGroup, MenuItem } from "../../components/common/Menu";
import Screen, { Body } from "../../components/common/Screen";
import PrivacyMenu from "../../components/settings/PrivacyMenu";
import { clockText } from "../../domain/calendar";
import { LANGUAGE_CHOICES } from "../../domain/settings";
import useMakerLinks from "../../hooks/settings/useMakerLinks";
import useErrorLog from "../../hooks/settings/useErrorLog";
import useIsPro from "../../hooks/settings/useIsPro";
import usePreferences from "../../hooks/settings/usePreferences";
import useRecompute from "../../hooks/settings/useRecompute";
import useSyncStatus from "../../hooks/settings/useSyncStatus";
import useUpgrade from "../../hooks/settings/useUpgrade";
import useShops from "../../hooks/shop/useShops";

export default function SettingsScreen({ navigation: { navigate } }) {
  const { t } = useTranslation();
  const { shop, shops } = useShops();
  const { language, dormantDays, setLanguage } = usePreferences();
  const { withPro, offerUpgrade } = useUpgrade();
  const isPro = useIsPro();
  const sync = useSyncStatus();
  const { contact } = useMakerLinks();
  const recompute = useRecompute(shop.id);
  const errorLog = useErrorLog();

  return (
    <Screen title={t("tabs.Settings")}>
      <Body>
        <MenuGroup title={t("settings.shops")}>
          {shops.map(({ id, name, readOnly }) => (
            <MenuItem
              key={id}
              icon={Store}
              label={name}
              hint={t(readOnly ? "pro.readOnly" : "settings.shopHint")}
              onPress={() => navigate("ShopEditor", { shopId: id })}
            />
          ))}
          <MenuItem
            icon={Plus}
            label={t("shop.add")}
            hint={!isPro && t("pro.badge")}
            onPress={() => withPro(() => navigate("ShopEditor", {}))}
          />
        </MenuGroup>
        <MenuGroup title={shop.name}>
          <MenuItem
            icon={History}
            label={t("versions.title")}
            onPress={() => navigate("Versions", { shopId: shop.id })}
          />
          <MenuItem
            icon={Clock}
            label={t("shop.cutoff")}
            value={clockText(shop.cutoffMinutes)}
            onPress={() => navigate("Cutoff")}
          />
          <MenuItem
            icon={RotateCcw}
            label={t("settings.recompute")}
            hint={t("settings.recomputeHint")}
            onPress={recompute}
          />
        </MenuGroup>
        <MenuGroup title={t("settings.records")}>
          <MenuItem
            icon={Cloud}
            label={t("backup.title")}
            hint={sync && t(`backup.${sync.state}`)}
            onPress={() => navigate("Backup")}
          />
          <MenuItem
            icon={FileSpreadsheet}
            label={t("export.title")}
            hint={!isPro && t("pro.badge")}
            onPress={() => withPro(() => navigate("YearExport"))}
          />
          <MenuItem
            icon={UserRoundX}
            label={t("settings.dormant")}
            value={t("units.days", { count: dormantDays })}
            onPress={() => navigate("Dormant")}
          />
        </MenuGroup>
        <MenuGroup title={t("settings.language")}>
          <Choice
            hideLabel
            label={t("settings.language")}
            options={LANGUAGE_CHOICES}
            labelOf={(each) => t(`settings.languages.${each}`)}
            value={language}
            onChange={setLanguage}
          />
        </MenuGroup>
        <PrivacyMenu />
        <MenuGroup title={t("settings.about")}>
          <MenuItem
            icon={Crown}
            label={t("pro.title")}
            hint={t(isPro ? "pro.active" : "pro.buyOrRestore")}
            onPress={isPro ? null : offerUpgrade}
          />

          <MenuItem
            icon={Mail}
            label={t("settings.contact")}
            hint={contact?.address ?? t("settings.noContact")}
            onPress={contact?.open}
          />
          <MenuItem
            icon={Bug}
            label={t("settings.errorLog")}
            hint={
              errorLog.count > 0
                ? t("settings.errorLogHint", { count: errorLog.count })
                : t("settings.noErrors")
            }
            onPress={errorLog.count > 0 ? errorLog.copy : null}
          />
        </MenuGroup>
      </Body>
    </Screen>
  );
}
