import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Modal, ScrollView, View } from "react-native";
import { themedStyles } from "../../assets/theme";
import { voidSecondTap } from "../../hooks/common/doubleTap";
import { useIsVeiled } from "../../hooks/common/useVeil";
import Button from "./Button";
import Card from "./Card";
import TapShield from "./TapShield";
import Txt from "./Txt";
import VeilButton from "./VeilButton";

function Dialog({ title, message, action, destructive, cancel, choices, onAnswer }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hidesAmounts = useIsVeiled() && `${title}${message}`.includes("¥");
  useEffect(() => voidSecondTap(), []);
  return (
    <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
      <View style={styles.dialog}>
        <Card title={title} action={hidesAmounts && <VeilButton />}>
          {message ? <Txt>{message}</Txt> : null}
          <Button
            kind={choices ? "quiet" : "outlined"}
            label={cancel ?? t("common.cancel")}
            onPress={() => onAnswer(false)}
          />
          {(choices ?? [{ label: action, value: true }]).map(({ label, value }) => (
            <Button
              key={label}
              kind={destructive ? "danger" : "filled"}
              label={label}
              onPress={() => onAnswer(value)}
            />
          ))}
        </Card>
      </View>
    </ScrollView>
  );
}

/** A modal is a window of its own, so it has its own shield and its own eye. */
export default function Question(props) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={props.title}
      onRequestClose={() => props.onAnswer(false)}
    >
      <Dialog {...props} />
      <TapShield />
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  centre: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: 24 },
  dialog: { width: "100%", maxWidth: 360 },
}));
