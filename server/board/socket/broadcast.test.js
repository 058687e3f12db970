import assert from 'node:assert/strict';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {test} from 'node:test';
import {Server} from 'socket.io';
import {io as connect} from 'socket.io-client';
import {nextEvent} from '../../../testing/sync/sockets.js';
import {broadcast} from './broadcast.js';

for (const transport of ['websocket', 'polling']) {
  test(`a broadcast arrives whole and in turn over ${transport}`, async t => {
    const server = createServer().listen(0, '127.0.0.1');
    const io = new Server(server);
    await once(server, 'listening');
    const client = connect(`http://127.0.0.1:${server.address().port}`, {
      transports: [transport],
    });
    t.after(() => client.close() && io.close());
    const heard = [];
    client.on('news', value => heard.push(value));
    const [socket] = await once(io, 'connection');

    // A frame's header has three sizes.
    const values = [1, 100, 30_000].map(size => ({name: 'Zoë🏸'.repeat(size)}));
    socket.emit('news', 'before');
    values.forEach(value => broadcast([socket], 'news', value));
    socket.emit('done');
    await nextEvent(client, 'done');
    assert.deepEqual(heard, ['before', ...values]);
  });
}
