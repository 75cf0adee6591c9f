import type { ReactElement, ReactNode } from "react";
import type { Tone } from "../lib/describeScan.ts";

export function Notice({ tone, children }: { tone: Tone; children: ReactNode }): ReactElement {
  return (
    <p className="notice tinted" data-tone={tone} role={tone === "danger" ? "alert" : "status"}>
      {children}
    </p>
  );
}
