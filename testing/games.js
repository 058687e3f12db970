export const guestId = number => `guest-${String(number).padStart(4, '0')}`;

// An `addGuest` payload.
export const guest = number => ({
  attendanceId: guestId(number),
  name: `Guest ${number}`,
});

// The first four of `ids`, as a `startGame` payload.
export const lineup = (gameId, courtNumber, ids) => ({
  gameId,
  courtNumber,
  sideA: ids.slice(0, 2),
  sideB: ids.slice(2, 4),
});

export const WIN_FOR_A = {winner: 'A', scoreA: 21, scoreB: 17};

// One session's board, without a socket. Each call acts as `host` unless told otherwise.
export const boardOf = (context, sessionId, host) => ({
  send: (type, payload = {}, user = host) =>
    context.boards.submit(sessionId, {type, payload}, {userId: user.id}),
  board: (user = host, deviceId = undefined) =>
    context.boards.view(sessionId, {userId: user.id, deviceId}),
});
