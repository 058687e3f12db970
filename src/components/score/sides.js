import i18next from 'i18next';
import {labelOf} from '../../../rules/index.js';
import {personName} from '../../i18n/personName';

// The labels in a game's or a turn's places; an empty place stays null.
export const namesIn = (board, {sideA, sideB}) => ({
  A: sideA.map(id => id && personName(labelOf(board, id))),
  B: sideB.map(id => id && personName(labelOf(board, id))),
});

export const sideText = names =>
  names.filter(Boolean).join(i18next.t('board.and'));

// "Ana & Ben v Cara & Dev", or with a result "Cara & Dev beat Ana & Ben 21–17".
export function gameText(board, game) {
  const names = namesIn(board, game);
  const [a, b] = [sideText(names.A), sideText(names.B)];
  if (!game.winner || game.state === 'void') {
    return i18next.t('board.versus', {a, b});
  }
  const [winners, losers] = game.winner === 'A' ? [a, b] : [b, a];
  const result = i18next.t('board.beat', {winners, losers});
  const scores = [game.scoreA, game.scoreB].filter(Number.isInteger);
  return `${result} ${scores.sort((x, y) => y - x).join('–')}`.trim();
}
