const TEST_MESSAGE = {
  type: 'notice',
  message: 'Test message: your video is ready.',
  linkPath: '/home',
};

/** Adds `emitTestMessage` to a Push implementation. */
export const addTestMessage = push => {
  const listeners = new Set();
  return {
    ...push,
    onMessage: listener => {
      const unsubscribe = push.onMessage(listener);
      listeners.add(listener);
      return () => {
        unsubscribe();
        listeners.delete(listener);
      };
    },
    emitTestMessage: (message = TEST_MESSAGE) =>
      listeners.forEach(listener => listener(message)),
  };
};
