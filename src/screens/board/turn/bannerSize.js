const WIDE_FROM = 720;

export const isWide = width => width >= WIDE_FROM;

const HEIGHTS = {wide: 144, narrow: 118, withKeys: 168};
const TWO_ROWS_OF_COURTS = 276;

// The height to set aside for the banner in a space. It is `steady` whatever the
// banner says, so that no court moves under a finger, unless the courts need the
// room. A narrow one has a third row for whoever always has the picker's keys.
export function bannerSize({width, height}, withKeys) {
  if (isWide(width)) {
    return {height: HEIGHTS.wide, steady: true};
  }
  const tallest = withKeys ? HEIGHTS.withKeys : HEIGHTS.narrow;
  const steady = height - tallest >= TWO_ROWS_OF_COURTS;
  return {height: steady ? tallest : HEIGHTS.narrow, steady};
}
