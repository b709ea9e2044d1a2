import Night from "../../screens/today/NightScreen";

export default { Night };
