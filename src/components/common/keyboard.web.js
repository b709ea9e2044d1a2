import { View } from "react-native";

// A browser makes room for its keyboard by resizing the page (see public/index.html), so nothing
// here has to be measured or moved.
export { Fragment as KeyboardProvider } from "react";
export { ScrollView as KeyboardAwareScrollView, TextInput as SheetTextInput } from "react-native";

export const KeyboardStickyView = ({ style, children }) => <View style={style}>{children}</View>;
