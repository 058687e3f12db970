import {refusedVerdict} from '../rules/sync/protocol.js';
import {serveBoards} from '../server/board/socket/serveBoards.js';
import {createClientEnd} from './emitter/clientEnd.js';
import {createServerEnd} from './emitter/serverEnd.js';

const PING_TIMEOUT_MS = 9000;

// Socket.IO in one process: real board clients at one end, the server's real
// handlers at the other, and a line for each device that a test can spoil.
export function createEmitter(clock) {
  let io = null;
  // {op, verdict} for every op that reached the server, repeats included.
  const ops = [];

  function createLine() {
    let socket;
    let silence;
    let refusal = null;

    const line = {
      isCut: false,
      // The delay of each copy of a message: none drops it, two repeat it.
      fate: () => [0],

      drop(isLost) {
        line.fate = message => (isLost(message) ? [] : [0]);
      },
      delay(ms) {
        line.fate = () => [ms];
      },
      // Refuses every op with this code, in the server's place.
      reject(code) {
        refusal = {code};
      },
      // The link stays up, but carries nothing.
      cut() {
        line.isCut = true;
        silence ??= clock.setTimeout(() => socket?.timeOut(), PING_TIMEOUT_MS);
      },
      mend() {
        clock.clearTimeout(silence);
        [line.isCut, silence, refusal] = [false, undefined, null];
        line.fate = () => [0];
      },

      open(auth) {
        socket = createClientEnd({clock, line, auth, server: () => io});
        return socket;
      },

      carry(message, deliver) {
        for (const ms of line.isCut ? [] : line.fate(message)) {
          clock.setTimeout(() => line.isCut || deliver(), ms);
        }
      },

      arrive(event, value, answer, far) {
        if (event !== 'op') {
          far?.receive(event, value, answer);
          return;
        }
        const record = verdict => {
          ops.push({op: value, verdict});
          answer(verdict);
        };
        if (refusal) {
          record(refusedVerdict(refusal));
        } else {
          far?.receive(event, value, record);
        }
      },
    };
    return line;
  }

  return {
    ops,
    createLine,
    isServing: () => Boolean(io),
    serve(context) {
      io = createServerEnd();
      serveBoards(io, context);
    },
    stop() {
      const stopped = io;
      io = null;
      stopped?.close();
    },
  };
}
