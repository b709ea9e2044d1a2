import CustomerEditor from "../../screens/customers/CustomerEditorScreen";
import Customer from "../../screens/customers/CustomerScreen";
import Draft from "../../screens/customers/DraftScreen";
import VisitEditor from "../../screens/today/VisitEditorScreen";

export default { CustomerEditor, Customer, Draft, VisitEditor };
