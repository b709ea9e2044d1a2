import Compare from "../../screens/pay/CompareScreen";
import YearExport from "../../screens/pay/YearExportScreen";

export default { Compare, YearExport };
