import { accountsFeature } from "./accounts/feature.tsx";
import { auditFeature } from "./audit/feature.tsx";
import { awardsFeature } from "./awards/feature.tsx";
import { boxOfficeFeature } from "./boxOffice/feature.tsx";
import { hallsFeature } from "./halls/feature.tsx";
import { moderationFeature } from "./moderation/feature.tsx";
import { publishingFeature } from "./publishing/feature.tsx";
import { reportsFeature } from "./reports/feature.tsx";
import { scannerFeature } from "./scanner/feature.tsx";
import { staffFeature } from "./staff/feature.tsx";
import { supportFeature } from "./support/feature.tsx";
import type { Feature } from "./feature.ts";

/** Within a menu group, items appear in this order. */
export const features: Feature[] = [
  reportsFeature,
  publishingFeature,
  hallsFeature,
  boxOfficeFeature,
  scannerFeature,
  supportFeature,
  moderationFeature,
  awardsFeature,
  staffFeature,
  accountsFeature,
  auditFeature,
];
