import type { ReactElement, ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import KeyboardAvoider from "@/components/KeyboardAvoider";
import ScreenBody, { type ScreenBodyProps } from "@/components/ScreenBody";
import { SCREEN_PADDING } from "@/constants/layout";

type Props = ScreenBodyProps & {
  /** Stays under the content and above the keyboard; usually a `StickyAction`. */
  footer?: ReactNode;
};

/** The layout of a stack screen, below its native header. */
export default function Screen({ footer, contentStyle, ...bodyProps }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomPadding = bodyProps.isScrollable === false ? 0 : SCREEN_PADDING;
  const paddingBottom = bottomPadding + (footer ? 0 : insets.bottom);

  return (
    <KeyboardAvoider>
      <ScreenBody {...bodyProps} contentStyle={[{ paddingBottom }, contentStyle]} />
      {footer}
    </KeyboardAvoider>
  );
}
