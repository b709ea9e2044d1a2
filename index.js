import { registerRootComponent } from "expo";
import App from "./App";
import { reportUncaught } from "./src/services/uncaught";

reportUncaught();
registerRootComponent(App);
