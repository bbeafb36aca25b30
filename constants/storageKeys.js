// Released builds have stored data under these keys, so none of them may change.
export const SESSION_KEY = 'gateboard.session';
export const APPEARANCE_KEY = 'gateboard.appearance';
export const PUSH_HOLDERS_KEY = 'gateboard.pushHolders';
export const cacheKey = (userId) => `gateboard.cache.${userId}`;
export const outboxPrefix = (userId) => `gateboard.outbox.${userId}.`;
export const rememberedPrefix = (userId) => `gateboard.remembered.${userId}.`;
