export default {
  welcome: "Welcome to Sahna",
  hints: {
    playbill: "We'll show what's on near you. You can switch at any time.",
    profile: "Your playbill and news of new shows follow this city.",
    vote: "In which city would you like to see this show? Your vote counts there.",
  },
  search: "Search cities",
  allCitiesHint: "The whole festival playbill",
  noMatches: "No city with that name",
  noMatchesHint: "Check the spelling, or choose the nearest city on the tour.",
  clearSearch: "Show every city",
  noCities: "The tour is still being planned",
  noCitiesHint: "Cities appear here as soon as they are announced.",
};
