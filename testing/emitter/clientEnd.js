import {EventEmitter} from 'node:events';

const RECONNECT_MS = 3000;

// As much of a socket.io-client socket as the board client uses.
export function createClientEnd({clock, line, auth, server}) {
  const handlers = new EventEmitter();
  let wire = null;
  let timer;

  function retryLater(event, detail) {
    wire = null;
    socket.connected = false;
    if (socket.active) {
      timer = clock.setTimeout(attempt, RECONNECT_MS);
    }
    handlers.emit(event, detail);
  }

  function attempt() {
    const io = !line.isCut && server();
    if (!io) {
      retryLater('connect_error', new Error('No route to the server'));
      return;
    }
    const own = (wire = {});
    const peer = {
      send: (event, text) =>
        line.carry({event, toServer: false}, () => {
          if (wire === own) {
            handlers.emit(event, JSON.parse(text));
          }
        }),
      close(reason) {
        if (wire === own) {
          socket.active = reason !== 'io server disconnect';
          retryLater('disconnect', reason);
        }
      },
    };
    io.accept(auth, peer, (error, far) => {
      if (wire !== own) {
        far.end();
      } else if (error) {
        socket.active = false;
        retryLater('connect_error', error);
      } else {
        own.far = far;
        socket.connected = true;
        handlers.emit('connect');
      }
    });
  }

  const socket = {
    connected: false,
    active: false,
    on: (event, handler) => handlers.on(event, handler),

    off() {
      handlers.removeAllListeners();
      return socket;
    },

    emit(event, ...args) {
      const own = wire;
      const ack = args.pop();
      const text = JSON.stringify(args[0] ?? null);
      let isAcked = false;
      const answer = value =>
        line.carry({event: `${event}:ack`, toServer: false}, () => {
          if (wire === own && !isAcked) {
            isAcked = true;
            ack(JSON.parse(JSON.stringify(value)));
          }
        });
      line.carry({event, toServer: true}, () =>
        line.arrive(event, JSON.parse(text), answer, own?.far),
      );
    },

    connect() {
      if (!socket.active) {
        socket.active = true;
        timer = clock.setTimeout(attempt, 0);
      }
      return socket;
    },

    disconnect() {
      const far = wire?.far;
      wire = null;
      socket.active = socket.connected = false;
      clock.clearTimeout(timer);
      far?.end();
      return socket;
    },

    // Both ends give up on a link that has carried nothing for too long.
    timeOut: () => wire?.far?.end('ping timeout'),
  };
  return socket.connect();
}
