// More games than twenty courts play in an evening.
const GAMES_REMEMBERED = 300;

// How tonight's games have already mixed the pool's players. `partnered` and
// `opposed` are counts by [seat][seat], a seat being an index in the pool;
// `groups` counts the games of each whole group, by the bits of its seats.
export function meetingsAmong(board, seats) {
  const table = () =>
    Array.from({length: seats.size}, () => new Array(seats.size).fill(0));
  const meetings = {partnered: table(), opposed: table(), groups: new Map()};
  for (const game of board.games.slice(-GAMES_REMEMBERED)) {
    if (game.state !== 'void') {
      countGame(meetings, game, seats);
    }
  }
  return meetings;
}

export const groupKey = seated =>
  seated.reduce((key, seat) => key + 2 ** seat, 0);

function countGame({partnered, opposed, groups}, {sideA, sideB}, seats) {
  const sideSize = sideA.length;
  const seated = sideA.concat(sideB).map(id => seats.get(id));
  seated.forEach((seat, place) => {
    for (let other = 0; seat !== undefined && other < place; other++) {
      if (seated[other] !== undefined) {
        const counts =
          place < sideSize === other < sideSize ? partnered : opposed;
        counts[seat][seated[other]]++;
        counts[seated[other]][seat]++;
      }
    }
  });
  if (!seated.includes(undefined)) {
    const key = groupKey(seated);
    groups.set(key, (groups.get(key) ?? 0) + 1);
  }
}
