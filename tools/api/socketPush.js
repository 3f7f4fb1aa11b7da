import {io} from 'socket.io-client';

/**
 * The Push interface on Socket.IO. A message is {type: 'change', queryKey} or
 * {type: 'notice', message, linkPath}.
 */
export const createSocketPush = apiUrl => {
  const socket = io(apiUrl, {transports: ['websocket'], autoConnect: false});
  return {
    register: token => {
      socket.auth = {token};
      socket.connect();
    },
    unregister: () => {
      socket.disconnect();
    },
    /** Returns a function that removes `listener`. */
    onMessage: listener => {
      const handlers = Object.entries({
        change: payload => listener({type: 'change', ...payload}),
        notice: payload => listener({type: 'notice', ...payload}),
        // Events sent while disconnected are lost. The empty key matches every query.
        connect: () => listener({type: 'change', queryKey: []}),
      });
      handlers.forEach(([name, handler]) => socket.on(name, handler));
      return () =>
        handlers.forEach(([name, handler]) => socket.off(name, handler));
    },
  };
};
