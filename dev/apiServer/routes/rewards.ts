import type {
  ListMyBadgesResponse,
  ListMyPointsEntriesResponse,
} from "@/lib/api/generated/types.gen";
import { defineViewerRoute } from "../route";

export const rewardRoutes = [
  defineViewerRoute<ListMyBadgesResponse>("GET /me/badges", (_request, state) => ({
    body: { items: state.badges },
  })),
  defineViewerRoute<ListMyPointsEntriesResponse>("GET /me/points", (_request, state) => ({
    body: { items: state.pointsEntries },
  })),
];
