import Document from "../../screens/record/DocumentScreen";
import Report from "../../screens/record/ReportScreen";
import WhereToAsk from "../../screens/record/WhereToAskScreen";

export default { Report, Document, WhereToAsk };
