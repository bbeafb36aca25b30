// A push gateway that keeps what it is sent in memory. dev/stack/pushes.js is how tests read and steer it.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

const SECRET = 'local-push-gateway';

export const gatewayPort = (stackPort) => stackPort + 11;

export const secrets = ({ port, hostFromFunctions }) => ({
  PUSH_GATEWAY_URL: `http://${hostFromFunctions}:${gatewayPort(port)}/send`,
  PUSH_GATEWAY_SECRET: SECRET,
});

function print({ title, body }, count) {
  console.log(`Push to ${count} ${count === 1 ? 'device' : 'devices'}: ${title}\n${body.replace(/^/gm, '  ')}`);
}

export async function start({ port, secrets: given, live }) {
  const devices = new Map();
  const deviceOf = (token) =>
    devices.get(token) ?? devices.set(token, { token, state: 'up', calls: 0, received: [] }).get(token);

  // It drops no repeat, as a real gateway should, so that a test would see one.
  function send({ tokens, payload }) {
    const addressed = tokens.map(({ token }) => deviceOf(token));
    const tokensThatAre = (state) => addressed.filter((device) => device.state === state).map(({ token }) => token);
    for (const device of addressed) device.calls += 1;
    if (tokens.length > 500) return [413];
    if (tokensThatAre('down').length) return [503];
    for (const token of tokensThatAre('up')) deviceOf(token).received.push(payload);
    if (live) print(payload, tokens.length);
    return [200, { dead: tokensThatAre('dead'), retry: tokensThatAre('busy') }];
  }

  const routes = { '/send': send, '/device': (changes) => [200, Object.assign(deviceOf(changes.token), changes)] };
  const server = createServer(async (call, answer) => {
    const route = call.headers.authorization === `Bearer ${SECRET}` && routes[call.url];
    const [status, body = {}] = route
      ? await json(call)
          .then(route)
          .catch(() => [400])
      : [401];
    answer.writeHead(status, { 'Content-Type': 'application/json', Connection: 'close' }).end(JSON.stringify(body));
  });
  // Functions that run in Docker cannot reach this computer's loopback.
  server.listen(gatewayPort(port), new URL(given.PUSH_GATEWAY_URL).hostname === '127.0.0.1' ? '127.0.0.1' : '0.0.0.0');
  await once(server, 'listening');
  return () => server.close();
}
