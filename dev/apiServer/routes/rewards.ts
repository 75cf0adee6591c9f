import type {
  ListMyBadgesResponse,
  ListMyPointsEntriesResponse,
  ListPromptsResponse,
} from "@/lib/api/generated/types.gen";
import { defineViewerRoute } from "../route";

export const rewardRoutes = [
  defineViewerRoute<ListMyBadgesResponse>("GET /me/badges", (_request, state) => ({
    body: { items: state.badges },
  })),
  defineViewerRoute<ListMyPointsEntriesResponse>("GET /me/points", (_request, state) => ({
    body: { items: state.pointsEntries },
  })),
  defineViewerRoute<ListPromptsResponse>("GET /me/prompts", (_request, state) => ({
    body: { items: state.prompts },
  })),
  defineViewerRoute("POST /me/prompts/:id/dismiss", ({ params }, state) => {
    state.prompts = state.prompts.filter(({ id }) => id !== params.id);
    return {};
  }),
];
