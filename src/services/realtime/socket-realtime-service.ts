import { io } from 'socket.io-client';
import type { RealtimeService } from './realtime-service';

const DELAY_AFTER_SERVER_DISCONNECT_MS = 250;
const DELAY_AFTER_REFUSAL_MS = 5000;

export function createSocketRealtimeService(apiUrl: string): RealtimeService {
  return {
    connect(token, handlers) {
      const socket = io(apiUrl, {
        transports: ['websocket'],
        auth: { token },
        forceNew: true,
      });
      let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

      function handleDisconnect(reconnectDelayMs: number) {
        // Socket.IO reconnects by itself, except after the server closed or refused the socket.
        if (!socket.active) {
          reconnectTimer = setTimeout(() => socket.connect(), reconnectDelayMs);
        }
        handlers.onDisconnect();
      }

      socket.on('connect', handlers.onConnect);
      socket.on('disconnect', () =>
        handleDisconnect(DELAY_AFTER_SERVER_DISCONNECT_MS),
      );
      socket.on('connect_error', () =>
        handleDisconnect(DELAY_AFTER_REFUSAL_MS),
      );
      socket.onAny(handlers.onEvent);

      return () => {
        clearTimeout(reconnectTimer);
        socket.off().offAny().disconnect();
      };
    },
  };
}
