const WIDE_FROM = 720;

export const isWide = width => width >= WIDE_FROM;

// One height whatever the banner says, so that no court moves under a finger.
// A narrow one has a third row, for whoever always has the picker's keys.
export function bannerHeight(width, withKeys) {
  if (isWide(width)) {
    return 144;
  }
  return withKeys ? 168 : 118;
}
