export const DEFAULT_RATING = 1000;

// A rating is trusted, and shown to others, from this many games.
export const RATED_AFTER = 5;

export const tierStrength = tier => 1750 - 250 * tier;

export const openingRating = tier =>
  tier ? tierStrength(tier) : DEFAULT_RATING;

export const strengthOf = player =>
  player.ratedGames >= RATED_AFTER ? player.rating : openingRating(player.tier);
