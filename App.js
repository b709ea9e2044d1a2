import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";
import { PaletteProvider } from "./src/assets/theme";
import ConfirmProvider from "./src/components/common/ConfirmProvider";
import ErrorBoundary from "./src/components/common/ErrorBoundary";
import { KeyboardProvider } from "./src/components/common/keyboard";
import LockGate from "./src/components/common/LockGate";
import TapShield from "./src/components/common/TapShield";
import Toasts from "./src/components/common/Toasts";
import { VeilProvider } from "./src/components/common/Veil";
import { createQueryClient } from "./src/hooks/common/queryClient";
import AppRoot from "./src/navigators/AppRoot";
import { createStore } from "./src/redux/store";

export default function App() {
  const [store] = useState(createStore);
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PaletteProvider>
            <Provider store={store}>
              <QueryClientProvider client={queryClient}>
                <VeilProvider>
                  <ErrorBoundary>
                    <ConfirmProvider>
                      <LockGate>
                        <BottomSheetModalProvider>
                          <AppRoot />
                        </BottomSheetModalProvider>
                      </LockGate>
                    </ConfirmProvider>
                  </ErrorBoundary>
                  <Toasts />
                </VeilProvider>
                <TapShield />
                <StatusBar style="auto" />
              </QueryClientProvider>
            </Provider>
          </PaletteProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
