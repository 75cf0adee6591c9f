import type {
  Award,
  CastVoteData,
  ListMyAwardsResponse,
  ListMyVotesResponse,
  ListVoteTotalsResponse,
  Vote,
} from "@/lib/api/generated/types.gen";
import { createVote } from "../fixtures/votes";
import { definePublicRoute, defineViewerRoute } from "../route";

export const voteRoutes = [
  definePublicRoute<ListVoteTotalsResponse>("GET /votes/totals", (_request, state) => ({
    body: { items: state.voteTotals },
  })),
  defineViewerRoute<ListMyVotesResponse>("GET /me/votes", (_request, state) => ({
    body: { items: state.votes },
  })),
  defineViewerRoute<Vote, CastVoteData["body"]>("PUT /votes", ({ body }, state) => {
    const vote = createVote({ ...body, updatedAt: new Date().toISOString() });
    state.votes = [vote, ...state.votes.filter(({ showId }) => showId !== vote.showId)];
    return { body: vote };
  }),
  defineViewerRoute("DELETE /votes/:showId", ({ params }, state) => {
    state.votes = state.votes.filter(({ showId }) => showId !== params.showId);
    return {};
  }),
  definePublicRoute<Award>("GET /award", (_request, state) => ({ body: state.award })),
  defineViewerRoute<ListMyAwardsResponse>("GET /me/awards", (_request, state) => ({
    body: { items: state.viewerAwards },
  })),
];
