import { View } from "react-native";
import { CircleAlert } from "../../assets/icons";
import { themedStyles } from "../../assets/theme";
import Message from "./Message";

export default function FullPageMessage(props) {
  return (
    <View role="alert" style={useStyles().page}>
      <Message icon={CircleAlert} {...props} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, justifyContent: "center", padding: 16, backgroundColor: colors.page },
}));
