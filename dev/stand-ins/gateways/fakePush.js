// A PushGateway that keeps its tokens in memory. Tests, and anyone at a browser's console, drive it as `fakePush`.
// What `fakePush` holds before the app loads sets its start: a `token`, a `permission`, or the `lastTap` that opened it.
const receivers = new Set();
const tappers = new Set();

const device = {
  permission: 'askable',
  /** What the person will say when the system asks. */
  answer: 'granted',
  /** By user id. */
  tokens: {},
  ...globalThis.fakePush,
  receive: (payload) => receivers.forEach((handler) => handler(payload.data)),
  tap(payload) {
    device.lastTap = tappers.size ? null : payload;
    tappers.forEach((handler) => handler(payload.data));
  },
};
globalThis.fakePush = device;

function listen(handlers, handler) {
  handlers.add(handler);
  return () => void handlers.delete(handler);
}

export const push = {
  async register(userId) {
    device.tokens[userId] = device.token ?? `fake-${userId}`;
    return { token: device.tokens[userId], platform: 'ios' };
  },
  async unregister() {
    device.tokens = {};
  },
  onReceive: (handler) => listen(receivers, handler),
  onTap(handler) {
    const stop = listen(tappers, handler);
    if (device.lastTap) device.tap(device.lastTap);
    return stop;
  },
  getPermission: async () => device.permission,
  askPermission: async () => (device.permission = device.answer),
  async openSettings() {
    device.permission = 'granted';
  },
};
