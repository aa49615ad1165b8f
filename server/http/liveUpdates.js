import _ from 'lodash';
import {Server} from 'socket.io';
import {authenticateToken} from '../operations/accounts/sessions.js';

const BATCH_INTERVAL_MS = 250;

const getRoleRoom = (orgId, role) => `role:${orgId}:${role}`;

function acceptMembers(io, parts) {
  io.use(async (socket, next) => {
    try {
      socket.data = await authenticateToken(
        parts,
        String(socket.handshake.auth.token),
      );
      next(socket.data.member ? undefined : new Error('organisation_required'));
    } catch (error) {
      next(new Error(error.code));
    }
  });

  io.on('connection', socket => {
    const {session, member} = socket.data;
    socket.join([
      `session:${session.id}`,
      `user:${session.userId}`,
      `member:${member.id}`,
      getRoleRoom(member.orgId, member.role),
    ]);
    // A socket lasts no longer than the access token that opened it.
    const remainingMs =
      new Date(session.accessExpiresAt) - parts.clock.getTime();
    const expiryTimer = setTimeout(() => socket.disconnect(true), remainingMs);
    socket.on('disconnect', () => clearTimeout(expiryTimer));
  });
}

/** Emits `changed` with `{resources}` to the members who may see them. */
export function createLiveUpdates(parts) {
  const io = new Server({
    adapter: parts.socketAdapter,
    transports: ['websocket'],
    serveClient: false,
  });
  acceptMembers(io, parts);

  // Batched, so that a burst of writes makes each device refetch once.
  const resourcesByRoom = new Map();
  const emitChanges = _.throttle(
    () => {
      // Each emit is a database query, so rooms with the same changes share one.
      const roomGroups = _.groupBy([...resourcesByRoom.keys()], room =>
        resourcesByRoom.get(room).join(),
      );
      for (const rooms of Object.values(roomGroups)) {
        io.to(rooms).emit('changed', {
          resources: resourcesByRoom.get(rooms[0]),
        });
      }
      resourcesByRoom.clear();
    },
    BATCH_INTERVAL_MS,
    {leading: false},
  );

  return {
    attachServer: httpServer => io.attach(httpServer),

    publishChange({orgId, resource, roles = [], memberIds = []}) {
      const rooms = [
        ...roles.map(role => getRoleRoom(orgId, role)),
        ...memberIds.map(id => `member:${id}`),
      ];
      rooms.forEach(room =>
        resourcesByRoom.set(
          room,
          _.union(resourcesByRoom.get(room), [resource]),
        ),
      );
      emitChanges();
    },

    disconnectSession: sessionId =>
      io.in(`session:${sessionId}`).disconnectSockets(true),

    disconnectUser: userId => io.in(`user:${userId}`).disconnectSockets(true),

    /** Sends the pending changes, then closes the sockets and the attached HTTP server. */
    async closeServer() {
      emitChanges.flush();
      await io.close();
    },
  };
}
