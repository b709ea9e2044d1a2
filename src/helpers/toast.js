import Toast from "react-native-toast-message";

export const toast = (text) => Toast.show({ type: "success", text1: text, visibilityTime: 2500 });
export const toastError = (text) =>
  Toast.show({ type: "error", text1: text, visibilityTime: 7000 });
