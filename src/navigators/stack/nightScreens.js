import Day from "../../screens/pay/DayScreen";
import EntryEditor from "../../screens/pay/EntryEditorScreen";
import ShiftEditor from "../../screens/today/ShiftEditorScreen";

export default { Day, EntryEditor, ShiftEditor };
