import {sideFitsFormat, sideSize} from './formats.js';
import {boundPartner} from './window.js';

// Every side that the format and the pairs allow, earliest in the pool first.
function sidesFrom(board, pool) {
  if (sideSize(board.format) === 1) {
    return pool.map(id => [id]);
  }
  const partners = pool.map(id => boundPartner(board, id));
  const sides = [];
  pool.forEach((id, first) => {
    for (let second = first + 1; second < pool.length; second++) {
      const side = [id, pool[second]];
      const keepsPairs = partners[first]
        ? partners[first] === pool[second]
        : !partners[second];
      if (keepsPairs && sideFitsFormat(board, side)) {
        sides.push(side);
      }
    }
  });
  return sides;
}

const areApart = (sideA, sideB) => !sideA.some(id => sideB.includes(id));

// The earliest player who is in any game that the pool can make.
export function headOf(board, pool) {
  const sides = sidesFrom(board, pool);
  return sides.find(side => sides.some(other => areApart(side, other)))?.[0];
}

// Every game from the pool that keeps the places already chosen.
export function lineupsKeeping(board, pool, chosen) {
  const sides = sidesFrom(board, pool);
  const holding = places =>
    sides.filter(side => places.every(id => !id || side.includes(id)));
  const sidesB = holding(chosen.sideB);
  return holding(chosen.sideA).flatMap(sideA =>
    sidesB
      .filter(sideB => areApart(sideA, sideB))
      .map(sideB => ({sideA, sideB})),
  );
}

// The places of a turn, with those emptied whose player is not kept.
export function placesKeeping({sideA, sideB}, isKept) {
  const places = side => side.map(id => (id && isKept(id) ? id : null));
  return {sideA: places(sideA), sideB: places(sideB)};
}
