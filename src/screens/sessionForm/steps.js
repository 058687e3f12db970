// None is named like a screen of the main stack, whose link it would take on.
export const STEPS = [
  'Sport',
  'ForClub',
  'Venue',
  'When',
  'Courts',
  'Rules',
  'Review',
];

// The step after `current`, or the first. What a club has settled is passed
// over; Review still shows it and leads back to it.
export function stepAfter(current, draft, initial) {
  const settled = {
    Sport: initial.sport,
    ForClub: initial.club,
    Venue: draft.club && draft.venue === draft.club.venue,
  };
  return STEPS.slice(STEPS.indexOf(current) + 1).find(step => !settled[step]);
}
