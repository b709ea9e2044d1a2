import Report from "../../screens/pay/ReportScreen";

export default { Report };
