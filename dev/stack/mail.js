import { createReadStream, statSync } from 'node:fs';
import { text } from 'node:stream/consumers';
import { stackAddress } from './address.js';

const CODE_IN_LOG = /To: (\S+)(?:(?!To: )[^])*?code[^\d\n]*(\d{6,10})\b/gi;

function watchLog(file) {
  const start = statSync(file).size;
  return async () => {
    const written = await text(createReadStream(file, { start }));
    return [...written.matchAll(CODE_IN_LOG)].map(([, email, code]) => ({ email, code }));
  };
}

async function watchMailPage(url) {
  const list = async () => (await (await fetch(`${url}/api/v1/messages?limit=500`)).json()).messages;
  const earlier = new Set((await list()).map((mail) => mail.ID));
  return async () =>
    (await list())
      .filter((mail) => !earlier.has(mail.ID))
      .map((mail) => ({ email: mail.To[0].Address, code: /\d{6,10}/.exec(mail.Snippet)?.[0] }))
      .reverse();
}

/** Gives a function that lists the sign-in codes mailed since this call, oldest first. */
export async function watchMail() {
  const { mailLog, mailUrl } = stackAddress();
  return mailLog ? watchLog(mailLog) : watchMailPage(mailUrl);
}
