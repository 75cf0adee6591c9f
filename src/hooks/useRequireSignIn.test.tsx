import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, renderHook } from "@testing-library/react-native";
import { Provider } from "react-redux";
import { navigationRef } from "@/app/navigation";
import { createStore } from "@/store/createStore";
import { setSession } from "@/store/sessionSlice";
import { useRequireSignIn } from "./useRequireSignIn";

const Stack = createNativeStackNavigator();

async function renderRequireSignIn() {
  const store = createStore({});
  const { result } = renderHook(useRequireSignIn, {
    wrapper: ({ children }) => (
      <Provider store={store}>
        <NavigationContainer ref={navigationRef}>
          <Stack.Navigator>
            <Stack.Screen name="Caller">{() => children}</Stack.Screen>
            <Stack.Screen name="SignIn">{() => null}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </Provider>
    ),
  });
  const action = jest.fn();

  return {
    action,
    requestAction: () => act(async () => result.current(action)),
    startSession: () =>
      act(async () => store.dispatch(setSession({ userId: "user", token: "token" }))),
    openSignIn: () => act(async () => navigationRef.navigate("SignIn")),
    closeSignIn: () => act(async () => navigationRef.goBack()),
  };
}

it("runs the action at once for a signed-in viewer", async () => {
  const { action, requestAction, startSession } = await renderRequireSignIn();
  await startSession();

  await requestAction();

  expect(action).toHaveBeenCalledTimes(1);
});

it("runs a guest's action exactly once after sign-in", async () => {
  const { action, requestAction, startSession, openSignIn, closeSignIn } =
    await renderRequireSignIn();
  await requestAction();
  await startSession();
  expect(action).not.toHaveBeenCalled();

  await closeSignIn();
  await openSignIn();
  await closeSignIn();

  expect(action).toHaveBeenCalledTimes(1);
});

it("drops the action when sign-in is cancelled", async () => {
  const { action, requestAction, startSession, openSignIn, closeSignIn } =
    await renderRequireSignIn();
  await requestAction();
  await closeSignIn();

  await openSignIn();
  await startSession();
  await closeSignIn();

  expect(action).not.toHaveBeenCalled();
});
