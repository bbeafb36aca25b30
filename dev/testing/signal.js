import { stackAddress } from '../stack/address.js';

/** Cuts a browser off from Supabase, though it can still load the app. Gives the function that brings the signal back. */
export async function loseSignal(page) {
  const context = page.context();
  const calls = `${stackAddress().url}/**`;
  const drop = (route) => route.abort('internetdisconnected');
  await context.route(calls, drop);
  return () => context.unroute(calls, drop);
}
