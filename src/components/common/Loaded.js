import { useTranslation } from "react-i18next";
import { CircleAlert } from "../../assets/icons";
import { refusalOf } from "../../domain/errors";
import { refusalText } from "../../helpers/errorText";
import Message from "./Message";

/** Draws `children(data)` once read. A read takes a frame or two, so a spinner would only flicker. */
export default function Loaded({ query, children }) {
  const { t } = useTranslation();
  if (query.error) {
    const title = refusalText(refusalOf(query.error, "loadFailed"));
    return (
      <Message
        icon={CircleAlert}
        title={title}
        action={{ label: t("common.retry"), onPress: query.refetch }}
      />
    );
  }
  return query.data === undefined ? null : children(query.data);
}
