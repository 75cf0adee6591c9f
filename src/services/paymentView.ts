import type { ComponentType } from "react";

export type PaymentViewProps = {
  url: string;
  /** Called for each navigation; false blocks it. */
  onNavigate: (url: string) => boolean;
  onLoad: () => void;
  onError: () => void;
};

/** Shows the payment provider's hosted page. */
export type PaymentView = ComponentType<PaymentViewProps>;
