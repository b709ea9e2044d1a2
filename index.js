import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import App from "./App";
import { reportUncaught } from "./src/services/uncaught";

reportUncaught();
// `useLaunch` hides it, once there is something to show.
preventAutoHideAsync();
registerRootComponent(App);
