import { CALL_TIMEOUT_MS } from '@/utils/connection';

const TOO_MANY = 'Too many tries. Wait a minute, then try again.';
const BAD_ADDRESS = 'That address cannot receive mail. Check it and try again.';

const SENTENCES = {
  timed_out: 'There was no answer in 15 seconds. Check your signal and try again.',
  otp_expired: 'That code is wrong or has run out. Check it, or send a new one.',
  email_address_invalid: BAD_ADDRESS,
  email_address_not_authorized: BAD_ADDRESS,
  signup_disabled: 'New accounts are switched off. Ask whoever runs Gateboard for you.',
  user_banned: 'This account is blocked. Ask whoever runs Gateboard for you.',
};

/** Gives up just before the call itself would, so that a silent server is told apart from no signal. */
export function withinTimeout(call) {
  let timer;
  const timeout = new Promise((_, reject) => {
    timer = setTimeout(() => reject({ code: 'timed_out' }), CALL_TIMEOUT_MS);
  });
  return Promise.race([timeout, call()]).finally(() => clearTimeout(timer));
}

export function signInSentence(error) {
  if (SENTENCES[error.code]) return SENTENCES[error.code];
  if (error.status === 429) return TOO_MANY;
  if (!error.status) return 'Gateboard cannot be reached. Check your signal and try again.';
  return 'Signing in did not work just now. Try again in a moment.';
}
