import ErrorBoundary from "../components/common/ErrorBoundary";
import { Cover } from "./cover";

/** Each screen fails alone, so that the tabs, and with them her backups, stay in reach. */
export default function screenLayout({ navigation, route, children }) {
  const canLeave =
    navigation.getState().type === "stack" && navigation.getState().routes[0].key !== route.key;
  return (
    <Cover>
      <ErrorBoundary onBack={canLeave ? navigation.goBack : null}>{children}</ErrorBoundary>
    </Cover>
  );
}
