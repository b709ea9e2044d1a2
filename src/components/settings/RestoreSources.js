import { useTranslation } from "react-i18next";
import { Cloud, FolderOpen } from "../../assets/icons";
import useSyncStatus from "../../hooks/settings/useSyncStatus";
import { MenuGroup, MenuItem } from "../common/Menu";
import CloudFiles from "./CloudFiles";
import SafetyCopies from "./SafetyCopies";

export default function RestoreSources({ restore }) {
  const { t } = useTranslation();
  const location = useSyncStatus()?.location;
  const { cloudFiles } = restore.step;

  return (
    <>
      <MenuGroup>
        {location && (
          <MenuItem icon={Cloud} label={t("restore.fromCloud")} onPress={restore.searchCloud} />
        )}
        <MenuItem
          icon={FolderOpen}
          label={t("restore.fromFile")}
          hint={t("restore.fromFileHint")}
          onPress={restore.pickFile}
        />
      </MenuGroup>
      {cloudFiles && (
        <CloudFiles
          {...cloudFiles}
          isICloud={location === "iCloud"}
          onOpen={restore.openCloudFile}
        />
      )}
      <SafetyCopies onOpen={restore.openSafetyCopy} />
    </>
  );
}
