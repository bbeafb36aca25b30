const { existsSync } = require('node:fs');
const http = require('node:http');
const path = require('node:path');

const ROOT = path.join(__dirname, '..');
const STAND_INS = path.join(__dirname, 'stand-ins');
const STACK_PATH = '/local-supabase';

/** A phone cannot reach this computer's loopback, but it can reach Metro. */
function passToStack(call, answer) {
  const target = process.env.EXPO_PUBLIC_SUPABASE_URL + call.url.slice(STACK_PATH.length);
  const onward = http.request(target, { method: call.method, headers: call.headers }, (reply) => {
    reply.pipe(answer.writeHead(reply.statusCode, reply.headers));
  });
  call.pipe(onward).on('error', () => answer.destroy());
}

/** Against a local stack, a file under dev/stand-ins takes the place of the app's file with the same path. */
module.exports = (config) => {
  const resolveRequest = config.resolver.resolveRequest;
  config.resolver.resolveRequest = (context, name, platform) => {
    const found = (resolveRequest ?? context.resolveRequest)(context, name, platform);
    if (found.type !== 'sourceFile' || found.filePath.includes('node_modules')) return found;
    const standIn = path.join(STAND_INS, path.relative(ROOT, found.filePath));
    return standIn !== context.originModulePath && existsSync(standIn) ? { ...found, filePath: standIn } : found;
  };
  config.server.enhanceMiddleware = (metro) => (call, answer, next) =>
    call.url.startsWith(`${STACK_PATH}/`) ? passToStack(call, answer) : metro(call, answer, next);
  return config;
};
