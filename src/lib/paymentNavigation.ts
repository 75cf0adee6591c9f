import type { Order } from "./api/generated/types.gen";

export type NavigationDecision = "return" | "allow" | "block";

/** 3-D Secure pages create their frames with these before they load the issuer's form. */
const EMPTY_FRAME_URLS = ["about:blank", "about:srcdoc"];

function getOrigin(url: string): string | undefined {
  return /^https?:\/\/[^/?#]+/i.exec(url)?.[0].toLowerCase();
}

/** Any HTTPS page is allowed, because the card issuer's address is not known in advance. */
export function decidePaymentNavigation(
  url: string,
  order: Pick<Order, "paymentUrl" | "paymentReturnUrls">,
): NavigationDecision {
  if (order.paymentReturnUrls.some((returnUrl) => url.startsWith(returnUrl))) return "return";
  if (EMPTY_FRAME_URLS.includes(url)) return "allow";

  const origin = getOrigin(url);
  if (origin === undefined) return "block";
  return origin.startsWith("https://") || origin === getOrigin(order.paymentUrl)
    ? "allow"
    : "block";
}
