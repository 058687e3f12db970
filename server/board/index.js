import {Server} from 'socket.io';
import {MAX_MESSAGE_BYTES} from './limits.js';
import {serveBoards} from './socket/serveBoards.js';

export {createBoards} from './boards.js';

export async function boardRoutes(app, context) {
  const {boards} = context;
  const io = new Server(app.server, {
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    // Together these let both ends notice a silent link within 9 s.
    pingInterval: 4000,
    pingTimeout: 5000,
  });
  // Otherwise each socket keeps its whole first HTTP request in memory.
  io.engine.on('connection', connection => {
    connection.request = null;
  });
  serveBoards(io, context);

  app.get('/sessions/:id/board', ({params, userId, headers}) =>
    boards.view(params.id, {userId, deviceId: headers['x-device-id']}),
  );

  app.addHook('preClose', async () => {
    // Boards first, so that closing a socket writes nothing.
    const closing = boards.close();
    io.engine.close();
    await closing;
  });
  await boards.start();
}
