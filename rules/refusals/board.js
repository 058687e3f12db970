export default {
  unknown_op: {
    status: 422,
    en: 'The server does not know that action. Try updating the app.',
    pt: 'O servidor não conhece essa ação. Experimente atualizar a aplicação.',
  },
  only_yourself: {
    status: 403,
    en: 'You can only do that for yourself.',
    pt: 'Só pode fazer isso para si.',
  },
  session_full: {
    status: 409,
    en: 'This session is full.',
    pt: 'Esta sessão está cheia.',
  },
  session_closed: {
    status: 409,
    en: 'This session is closed to new players.',
    pt: 'Esta sessão está fechada a novos jogadores.',
  },
  club_closed: {
    status: 409,
    en: 'This club is closed to new players.',
    pt: 'Este clube está fechado a novos jogadores.',
  },
  session_ended: {
    status: 409,
    en: 'This session has ended.',
    pt: 'Esta sessão já terminou.',
  },
  session_paused: {
    status: 409,
    en: 'New games are paused.',
    pt: 'Os novos jogos estão em pausa.',
  },
  last_games: {
    status: 409,
    en: 'These are the last games of the night.',
    pt: 'Estes são os últimos jogos da noite.',
  },
  board_unreachable: {
    status: 409,
    en: 'The courtside board is offline, so do this on the board itself.',
    pt: 'O quadro do pavilhão está sem ligação; faça isto no próprio quadro.',
  },
  board_replaced: {
    status: 409,
    en: 'Another device has taken over as the board.',
    pt: 'Outro dispositivo passou a ser o quadro.',
  },
  wrong_code: {
    status: 422,
    en: 'That is not the code for this session.',
    pt: 'Esse não é o código desta sessão.',
  },
  keypad_locked: {
    status: 429,
    en: 'Too many wrong codes. Try again in {seconds} s.',
    pt: 'Demasiados códigos errados. Tente de novo em {seconds} s.',
  },
  code_needed: {
    status: 422,
    en: 'Enter the session code, or check in at the venue.',
    pt: 'Introduza o código da sessão ou faça o check-in no local.',
  },
  not_at_venue: {
    status: 422,
    en: 'You do not seem to be at the venue. Enter the session code instead.',
    pt: 'Não parece estar no local. Introduza antes o código da sessão.',
  },
  check_in_not_open: {
    status: 409,
    en: 'Check-in opens an hour before the start.',
    pt: 'O check-in abre uma hora antes do início.',
  },
  too_many_players: {
    status: 409,
    en: 'A session can have at most {limit} players.',
    pt: 'Uma sessão pode ter no máximo {limit} jogadores.',
  },
  too_many_names: {
    status: 413,
    en: 'Paste at most {limit} names at a time.',
    pt: 'Cole no máximo {limit} nomes de cada vez.',
  },
  id_taken: {
    status: 409,
    en: 'That id is already in use.',
    pt: 'Esse identificador já está a ser usado.',
  },
  player_not_found: {
    status: 404,
    en: 'That player is not in this session.',
    pt: 'Esse jogador não está nesta sessão.',
  },
  player_not_known: {
    status: 403,
    en: 'That player has not joined one of your sessions yet. Add them as a guest.',
    pt: 'Esse jogador ainda não se inscreveu numa das suas sessões. Adicione-o como convidado.',
  },
  only_guests_renamed: {
    status: 403,
    en: 'Players set their own name and gender. Give them a nickname instead.',
    pt: 'Cada jogador define o seu nome e género. Dê-lhe antes uma alcunha.',
  },
  not_in_queue: {
    status: 409,
    en: '{name} is not in the queue.',
    pt: '{name} não está na fila.',
  },
  not_waiting: {
    status: 409,
    en: '{name} is not waiting for a game.',
    pt: '{name} não está à espera de jogo.',
  },
  already_playing: {
    status: 409,
    en: '{name} is already on court {court}.',
    pt: '{name} já está no campo {court}.',
  },
  already_paired: {
    status: 409,
    en: '{name} already has a partner.',
    pt: '{name} já tem par.',
  },
  no_pairs_in_singles: {
    status: 409,
    en: 'There are no partners in singles.',
    pt: 'Em singulares não há pares.',
  },
  pair_split: {
    status: 409,
    en: '{name} has a partner, and they play on one side.',
    pt: '{name} tem par, e os dois jogam do mesmo lado.',
  },
  side_not_mixed: {
    status: 409,
    en: 'Each side of a mixed game has exactly one woman.',
    pt: 'Num jogo misto, cada lado tem exatamente uma mulher.',
  },
  side_not_ladies: {
    status: 409,
    en: 'A ladies game is for women only.',
    pt: 'Um jogo de senhoras é só para mulheres.',
  },
  pick_does_not_fit: {
    status: 409,
    en: 'No game can be made with those players in those places.',
    pt: 'Não é possível formar um jogo com esses jogadores nesses lugares.',
  },
  not_your_turn: {
    status: 403,
    en: 'It is not your turn to pick.',
    pt: 'Não é a sua vez de escolher.',
  },
  turn_over: {
    status: 409,
    en: 'That turn is already over.',
    pt: 'Essa vez já passou.',
  },
  picker_must_play: {
    status: 409,
    en: 'The picker plays in the game that they pick.',
    pt: 'Quem escolhe joga no jogo que escolheu.',
  },
  outside_window: {
    status: 409,
    en: '{name} is too far back. Pick from the first eight waiting.',
    pt: '{name} está muito atrás. Escolha entre os primeiros oito da fila.',
  },
  already_skipped: {
    status: 409,
    en: '{name} has already skipped a turn for this court.',
    pt: '{name} já passou a vez para este campo.',
  },
  wrong_court: {
    status: 409,
    en: 'This pick is for court {court}.',
    pt: 'Esta escolha é para o campo {court}.',
  },
  wrong_side_size: {
    status: 422,
    en: 'Each side needs {size} in this format.',
    pt: 'Neste formato, cada lado precisa de {size}.',
  },
  sides_uneven: {
    status: 422,
    en: 'Both sides need the same number of players.',
    pt: 'Os dois lados precisam do mesmo número de jogadores.',
  },
  player_twice: {
    status: 422,
    en: 'The same player cannot take two places.',
    pt: 'O mesmo jogador não pode ocupar dois lugares.',
  },
  court_not_found: {
    status: 404,
    en: 'There is no court {court}.',
    pt: 'Não existe o campo {court}.',
  },
  court_off: {
    status: 409,
    en: 'Court {court} is turned off.',
    pt: 'O campo {court} está desligado.',
  },
  court_in_use: {
    status: 409,
    en: 'Court {court} already has a game.',
    pt: 'O campo {court} já tem um jogo.',
  },
  court_still_playing: {
    status: 409,
    en: 'Court {court} has a game on. Turn it off when the game ends.',
    pt: 'O campo {court} tem um jogo a decorrer. Desligue-o quando o jogo terminar.',
  },
  too_few_courts: {
    status: 409,
    en: '{playing} courts have games on, so there cannot be fewer.',
    pt: 'Há jogos em {playing} campos, por isso não pode haver menos.',
  },
  game_not_found: {
    status: 404,
    en: 'That game is not on this board.',
    pt: 'Esse jogo não está neste quadro.',
  },
  game_already_started: {
    status: 409,
    en: 'That game has already started.',
    pt: 'Esse jogo já começou.',
  },
  game_over: {
    status: 409,
    en: 'That game is already over.',
    pt: 'Esse jogo já terminou.',
  },
  game_not_finished: {
    status: 409,
    en: 'That game is still being played.',
    pt: 'Esse jogo ainda está a decorrer.',
  },
  game_changed: {
    status: 409,
    en: 'The players in that game have changed. Check the court and score it again.',
    pt: 'Os jogadores desse jogo mudaram. Confirme o campo e registe de novo o resultado.',
  },
  not_your_game: {
    status: 403,
    en: 'You can only score a game that you are in.',
    pt: 'Só pode registar o resultado de um jogo seu.',
  },
  not_in_game: {
    status: 409,
    en: '{name} is not in that game.',
    pt: '{name} não está nesse jogo.',
  },
  already_scored: {
    status: 409,
    en: 'That game already has a different result. A host can correct it in History.',
    pt: 'Esse jogo já tem outro resultado. Um anfitrião pode corrigi-lo no Histórico.',
  },
  winner_needed: {
    status: 422,
    en: 'Choose the winning side.',
    pt: 'Escolha o lado vencedor.',
  },
  score_incomplete: {
    status: 422,
    en: 'Give both scores, or neither.',
    pt: 'Indique as duas pontuações, ou nenhuma.',
  },
  score_out_of_range: {
    status: 422,
    en: 'A score is a whole number from 0 to {limit}.',
    pt: 'Uma pontuação é um número inteiro de 0 a {limit}.',
  },
  score_tied: {
    status: 422,
    en: 'The scores cannot be equal.',
    pt: 'As pontuações não podem ser iguais.',
  },
  score_winner_behind: {
    status: 422,
    en: 'The winner needs the higher score.',
    pt: 'O vencedor tem de ter a pontuação mais alta.',
  },
  cannot_undo: {
    status: 409,
    en: 'That can no longer be undone, because the night has moved on.',
    pt: 'Já não é possível anular, porque a noite entretanto avançou.',
  },
  dispute_not_found: {
    status: 404,
    en: 'That result has already been settled.',
    pt: 'Esse resultado já foi resolvido.',
  },
};
