import { useTranslation } from "react-i18next";
import Loaded from "../../components/common/Loaded";
import Screen from "../../components/common/Screen";
import ShiftForm from "../../components/today/ShiftForm";
import { useShiftForEditor } from "../../hooks/today/useShiftEditor";

export default function ShiftEditorScreen({ route: { params } }) {
  const { t } = useTranslation();
  return (
    <Screen title={t(params.shiftId ? "shift.edit" : "shift.add")}>
      <Loaded query={useShiftForEditor(params)}>{(shift) => <ShiftForm shift={shift} />}</Loaded>
    </Screen>
  );
}
