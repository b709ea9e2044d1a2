import { useNavigation } from "@react-navigation/native";

/** Opens a record. */
export default function useOpen() {
  const { navigate } = useNavigation();
  return {
    shift: (shiftId) => navigate("Night", { shiftId }),
    visit: (visitId) => navigate("VisitEditor", { visitId }),
    customer: (customerId) => navigate("Customer", { customerId }),
    entry: (entryId) => navigate("Night", { entryId }),
  };
}
