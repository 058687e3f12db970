import i18next from 'i18next';
import {labelOf, playerOf} from '../../../../rules/index.js';

// What a refused op tried to do, with enough in it to do it again by hand.
export default function describeOp(board, {type, payload = {}}) {
  const nameOf = id =>
    board && playerOf(board, id) ? labelOf(board, id) : '?';
  const {attendanceId, courtNumber, sideA, sideB, scoreA, scoreB} = payload;
  return [
    i18next.t([`desk.attention.ops.${type}`, 'desk.attention.ops.other']),
    courtNumber && i18next.t('history.court', {number: courtNumber}),
    payload.name ?? (attendanceId && nameOf(attendanceId)),
    sideA &&
      sideB &&
      i18next.t('history.versus', {
        sideA: sideA.map(nameOf).join(' & '),
        sideB: sideB.map(nameOf).join(' & '),
      }),
    Number.isInteger(scoreA)
      ? `${scoreA}–${scoreB}`
      : payload.winner && i18next.t('history.sideWon', {side: payload.winner}),
  ]
    .filter(Boolean)
    .join(' · ');
}
