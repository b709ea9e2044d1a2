import { useTranslation } from "react-i18next";
import { CircleAlert } from "../../assets/icons";
import { refusalOf } from "../../domain/errors";
import { refusalText } from "../../helpers/errorText";
import Message from "./Message";
import Reworded from "./Reworded";

/** `Loaded` for what holds no words of its own, and must outlive a change of language. */
export function Outcome({ query: { error, data, refetch }, children }) {
  const { t } = useTranslation();
  if (!error) return data === undefined ? null : children(data);
  return (
    <Message
      icon={CircleAlert}
      title={refusalText(refusalOf(error, "loadFailed"))}
      action={{ label: t("common.retry"), onPress: refetch }}
    />
  );
}

/** Draws `children(data)` once read. A read takes a frame or two, so a spinner would only flicker. */
export default function Loaded(props) {
  return (
    <Reworded>
      <Outcome {...props} />
    </Reworded>
  );
}
