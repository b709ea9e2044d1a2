import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, StyleSheet, View } from "react-native";
import { Lock } from "../../assets/icons";
import { layout } from "../../assets/theme";
import useLock from "../../hooks/common/useLock";
import useScreenGuard from "../../hooks/common/useScreenGuard";
import FullPageMessage from "./FullPageMessage";

function leaveApp() {
  BackHandler.exitApp();
  return true;
}

function LockScreen({ onUnlock }) {
  const { t } = useTranslation();
  // Android's Back would otherwise close the screen beneath.
  useEffect(() => BackHandler.addEventListener("hardwareBackPress", leaveApp).remove, []);
  return (
    <View style={StyleSheet.absoluteFill}>
      <FullPageMessage
        icon={Lock}
        title={t("privacy.locked")}
        text={t("privacy.lockedHint")}
        action={{ label: t("privacy.unlock"), onPress: onUnlock }}
      />
    </View>
  );
}

/** The screens stay as they are beneath the lock, so that nothing she has typed is lost. */
export default function LockGate({ children }) {
  const { isLocked, ask } = useLock();
  useScreenGuard();
  return (
    <>
      <View collapsable={false} aria-hidden={isLocked} style={layout.fill}>
        {children}
      </View>
      {isLocked && <LockScreen onUnlock={ask} />}
    </>
  );
}
