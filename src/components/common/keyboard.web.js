// A browser makes room for its keyboard by resizing the page (see public/index.html).
export { Fragment as KeyboardProvider } from "react";
export {
  ScrollView as KeyboardAwareScrollView,
  TextInput as SheetTextInput,
  View as KeyboardStickyView,
} from "react-native";
