import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";

/** Opens a record. The functions keep their identity, so rows needn't draw again. */
export default function useOpen() {
  const { navigate } = useNavigation();
  return useMemo(
    () => ({
      shift: (shiftId) => navigate("ShiftEditor", { shiftId }),
      visit: (visitId) => navigate("VisitEditor", { visitId }),
      customer: (customerId) => navigate("Customer", { customerId }),
      entry: (entryId) => navigate("EntryEditor", { entryId }),
    }),
    [navigate],
  );
}
