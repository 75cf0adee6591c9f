import type { ReactElement } from "react";
import { WebView } from "react-native-webview";
import type { PaymentViewProps } from "./paymentView";

const FIRST_SERVER_ERROR_STATUS = 500;

/** Injects no script and opens no message channel, so the app cannot read the card form. */
export default function PaymentWebView({
  url,
  onNavigate,
  onLoad,
  onError,
}: PaymentViewProps): ReactElement {
  return (
    <WebView
      source={{ uri: url }}
      // The library hands any URL outside this list to the system, which would bypass onNavigate.
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={(request) => onNavigate(request.url)}
      // Android does not ask before a POST navigation, which is how a provider may return.
      onNavigationStateChange={(state) => onNavigate(state.url)}
      onLoad={onLoad}
      onError={onError}
      onHttpError={({ nativeEvent }) => {
        if (nativeEvent.statusCode >= FIRST_SERVER_ERROR_STATUS) onError();
      }}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      saveFormDataDisabled
    />
  );
}
