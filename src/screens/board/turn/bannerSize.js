const WIDE_FROM = 720;

export const isWide = width => width >= WIDE_FROM;

// A wide banner keeps one height whatever it says, so that no court moves under
// a finger. A narrow one cannot spare the room, and this is its least.
export const bannerHeight = width => (isWide(width) ? 144 : 104);
