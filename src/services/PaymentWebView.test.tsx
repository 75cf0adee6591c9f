import { render, screen } from "@testing-library/react-native";
import PaymentWebView from "./PaymentWebView";

jest.mock("react-native-webview", () => ({ WebView: "WebView" }));

function renderWebView() {
  const handlers = { onNavigate: jest.fn(() => false), onLoad: jest.fn(), onError: jest.fn() };
  render(<PaymentWebView url="https://pay.example.kz" {...handlers} />);
  return { ...handlers, props: screen.root.props };
}

it("injects no script and opens no message channel", () => {
  const propNames = Object.keys(renderWebView().props);

  expect(propNames.filter((name) => /inject|onMessage/i.test(name))).toEqual([]);
});

it("blocks a navigation that onNavigate refuses", () => {
  const { props, onNavigate } = renderWebView();

  expect(props.onShouldStartLoadWithRequest({ url: "http://other.example" })).toBe(false);
  expect(onNavigate).toHaveBeenCalledWith("http://other.example");
});

it.each([
  [502, 1],
  [402, 0],
])("reports HTTP status %i as an error %i times", (statusCode, expectedCount) => {
  const { props, onError } = renderWebView();

  props.onHttpError({ nativeEvent: { statusCode } });

  expect(onError).toHaveBeenCalledTimes(expectedCount);
});
