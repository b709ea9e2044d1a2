import { useTranslation } from "react-i18next";
import { Cloud, FolderOpen, RotateCcw } from "../../assets/icons";
import { formatSavedAt } from "../../helpers/format";
import useSyncStatus from "../../hooks/settings/useSyncStatus";
import { Hint } from "../common/Card";
import { MenuGroup, MenuItem } from "../common/Menu";

const MOST_FILES = 30;

export default function RestoreSources({ restore }) {
  const { t } = useTranslation();
  const hasCloud = Boolean(useSyncStatus()?.location);
  const { step, safetyCopies } = restore;

  return (
    <>
      <MenuGroup>
        {hasCloud && (
          <MenuItem icon={Cloud} label={t("restore.fromCloud")} onPress={restore.searchCloud} />
        )}
        <MenuItem
          icon={FolderOpen}
          label={t("restore.fromFile")}
          hint={t("restore.fromFileHint")}
          onPress={restore.pickFile}
        />
      </MenuGroup>
      {step.cloudFiles && (
        <MenuGroup title={t("restore.inCloud")}>
          {step.cloudFiles.length === 0 && <Hint>{t("restore.noneYet")}</Hint>}
          {step.cloudFiles.slice(0, MOST_FILES).map(({ name, savedAt }, index) => (
            <MenuItem
              key={name}
              icon={Cloud}
              label={formatSavedAt(savedAt)}
              hint={index === 0 && t("restore.newest")}
              onPress={() => restore.openCloudFile(name)}
            />
          ))}
        </MenuGroup>
      )}
      {safetyCopies.length > 0 && (
        <MenuGroup title={t("restore.safetyCopies")}>
          {safetyCopies.map(({ id, savedAt }) => (
            <MenuItem
              key={id}
              icon={RotateCcw}
              label={t("restore.putBack")}
              hint={formatSavedAt(savedAt)}
              onPress={() => restore.openSafetyCopy(id)}
            />
          ))}
        </MenuGroup>
      )}
    </>
  );
}
