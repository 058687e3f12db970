import {playerOf} from '../board/players.js';

// A pair holds while both name each other, so clearing either side ends it.
export function partnerOf(board, id) {
  const partnerId = playerOf(board, id)?.partnerId;
  const partner = partnerId && playerOf(board, partnerId);
  return board.format !== 'singles' && partner?.partnerId === id
    ? partner.id
    : null;
}

export const pairRequestsFor = (board, id) =>
  board.queue.filter(otherId => board.players[otherId].asks === id);

// The player and their partner, in queue order.
export function withPartner(board, id) {
  const partnerId = partnerOf(board, id);
  return board.queue.filter(otherId => otherId === id || otherId === partnerId);
}
