import type {
  AuthorBlock,
  Award,
  InboxNotification,
  OpenOrder,
  PointsEntry,
  Prompt,
  SeatAlert,
  SupportThread,
  Ticket,
  ViewerAward,
  Vote,
} from "@/lib/api/generated/types.gen";
import {
  createCities,
  createCountries,
  createHall,
  createPerformances,
  createShows,
} from "./fixtures/catalog";
import { createPosts } from "./fixtures/posts";
import { createProfile } from "./fixtures/profile";
import { createPurchases } from "./fixtures/purchases";
import { createBadges } from "./fixtures/rewards";
import { createSeason, createVoteTotals } from "./fixtures/votes";

export function createApiState() {
  return {
    /** Added to the Date header, from which the app takes the server's time. */
    clockOffsetMs: 0,
    profile: createProfile(),
    countries: createCountries(),
    cities: createCities(),
    shows: createShows(),
    performances: createPerformances(),
    halls: [createHall()],
    purchases: createPurchases(),
    tickets: [] as Ticket[],
    votes: [] as Vote[],
    voteTotals: createVoteTotals(),
    award: { season: createSeason() } as Award,
    viewerAwards: [] as ViewerAward[],
    posts: createPosts(),
    postingStatus: { hasAcceptedRules: true, isSuspended: false },
    authorBlocks: [] as AuthorBlock[],
    supportThreads: [] as SupportThread[],
    badges: createBadges(),
    pointsEntries: [] as PointsEntry[],
    prompts: [] as Prompt[],
    notifications: [] as InboxNotification[],
    seatAlerts: [] as SeatAlert[],
    openOrders: [] as OpenOrder[],
  };
}

export type ApiState = ReturnType<typeof createApiState>;
