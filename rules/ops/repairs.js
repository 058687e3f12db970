import {changeGame, isIn, requirePlayingGame} from '../board/games.js';
import {requirePlayer} from '../board/players.js';
import {nameParams} from '../names/labels.js';
import {fitsFormat} from '../picking/formats.js';
import {abandonGame, offCourtToTail} from '../queue/offCourt.js';
import {sendOnCourt} from '../queue/onCourt.js';
import {Refusal} from '../refusals/index.js';
import {makeRoom} from './startGame.js';
import {forget} from './undoRecords.js';

export function freeCourt(board, {at, payload: {gameId, reason}}) {
  return abandonGame(board, requirePlayingGame(board, gameId), reason, at);
}

export function swapPlayer(board, op) {
  const {gameId, outId, inId} = op.payload;
  const game = requirePlayingGame(board, gameId);
  [outId, inId].forEach(id => requirePlayer(board, id));
  if (!isIn(game, outId)) {
    throw new Refusal('not_in_game', nameParams(board, outId));
  }
  if (isIn(game, inId)) {
    throw new Refusal('player_twice');
  }
  const swap = side => side.map(id => (id === outId ? inId : id));
  const sides = {sideA: swap(game.sideA), sideB: swap(game.sideB)};
  const cleared = makeRoom(board, [inId], null, op);
  const swapped = changeGame(sendOnCourt(cleared, [inId], op.at), game, {
    ...sides,
    swappedOut: [...(game.swappedOut ?? []), outId],
    open: fitsFormat(board, sides) ? undefined : true,
  });
  return forget(offCourtToTail(swapped, [outId]), game.clientOpId);
}
