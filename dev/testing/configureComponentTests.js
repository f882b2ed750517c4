const { timeoutManager } = require('@tanstack/react-query');
const { configure } = require('@testing-library/react-native');

// A screen's first render includes transpiling its modules.
configure({ asyncUtilTimeout: 60_000 });

// Cache expiry timers must not keep Jest's process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout: timer => clearTimeout(timer),
  clearInterval: timer => clearInterval(timer),
});

// Database reads resolve outside `act` by design; tests wait for their results with `findBy`.
globalThis.beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
