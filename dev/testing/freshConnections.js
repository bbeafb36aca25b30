// A test can block for seconds while it loads code, and would then reuse a connection that the stack has closed.
const send = globalThis.fetch;

globalThis.fetch = (url, options) => {
  const headers = new Headers(options?.headers);
  headers.set('Connection', 'close');
  return send(url, { ...options, headers });
};
