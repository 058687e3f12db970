import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {finishPayload, scoreRefusal} from '../../../../../rules/index.js';
import Action from '../../../../components/Action';
import ScoreEntry from '../../../../components/score/ScoreEntry';
import Sheet from '../../../../components/Sheet';
import {useBoard} from '../../../../sync';
import useActing from '../../useActing';
import useOpenSheet from '../../useOpenSheet';
import {namesIn} from '../../wording';
import usePlayingGame from '../usePlayingGame';

export default function ScoreSheet({gameId, onClose}) {
  const {t} = useTranslation();
  const openSheet = useOpenSheet();
  const {act, actor} = useActing();
  const board = useBoard();
  const game = usePlayingGame(gameId, onClose);
  const [result, setResult] = useState({});
  if (!game) {
    return null;
  }
  const {courtNumber} = game;
  const scored = board.scoreMode === 'full';
  const finish = final => act('finishGame', finishPayload(game, final));
  const scores = [result.scoreA, result.scoreB].sort((a, b) => b - a);

  return (
    <Sheet title={t('board.score.title', {courtNumber})} onClose={onClose}>
      <ScoreEntry
        sport={board.sport}
        scored={scored}
        names={namesIn(board, game)}
        value={result}
        onChange={scored ? setResult : finish}
      />
      {scored && result.winner && (
        <Action
          label={t('board.score.save', {score: scores.join('–')})}
          disabled={Boolean(scoreRefusal(result))}
          onPress={() => finish(result)}
        />
      )}
      {actor.role !== 'player' && !result.winner && (
        <Action
          kind="text"
          icon="dots-horizontal"
          label={t('board.court.menu')}
          onPress={() => openSheet('court', {courtNumber})}
        />
      )}
    </Sheet>
  );
}
