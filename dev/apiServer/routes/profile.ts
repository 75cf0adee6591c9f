import type { Profile, ProfileChanges } from "@/lib/api/generated/types.gen";
import { defineViewerRoute } from "../route";

export const profileRoutes = [
  defineViewerRoute<Profile>("GET /me", (_request, state) => ({ body: state.profile })),

  defineViewerRoute<Profile, ProfileChanges>("PATCH /me", ({ body }, state) => {
    state.profile = { ...state.profile, ...body };
    return { body: state.profile };
  }),
];
