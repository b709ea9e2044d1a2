import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Modal, ScrollView, View } from "react-native";
import { themedStyles } from "../../assets/theme";
import { ConfirmContext } from "../../hooks/common/useConfirm";
import Button from "./Button";
import Card from "./Card";
import Txt from "./Txt";

export default function ConfirmProvider({ children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [question, setQuestion] = useState(null);
  const confirm = (asked) =>
    new Promise((resolve) =>
      setQuestion((open) => {
        // A second question counts as a no to the first, whose asker would otherwise wait for ever.
        open?.resolve(false);
        return { ...asked, resolve };
      }),
    );

  function answer(agreed) {
    setQuestion(null);
    question?.resolve(agreed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {question && (
        <Modal
          transparent
          statusBarTranslucent
          aria-label={question.title}
          onRequestClose={() => answer(false)}
        >
          <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
            <View style={styles.dialog}>
              <Card title={question.title}>
                {question.message ? <Txt>{question.message}</Txt> : null}
                <Button
                  kind="outlined"
                  label={question.cancel ?? t("common.cancel")}
                  onPress={() => answer(false)}
                />
                <Button
                  kind={question.destructive ? "danger" : "filled"}
                  label={question.action}
                  onPress={() => answer(true)}
                />
              </Card>
            </View>
          </ScrollView>
        </Modal>
      )}
    </ConfirmContext>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  centre: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: 24 },
  dialog: { width: "100%", maxWidth: 360 },
}));
