import { REQUEST_FIELD_LABELS, STATUS_LABELS } from '../labels';
import { APPROVALS_REFUSALS } from './approvals';
import { BILLING_REFUSALS } from './billing';
import { COMMENTS_REFUSALS } from './comments';
import { SCHEDULING_REFUSALS } from './scheduling';
import { TEAM_REFUSALS } from './team';
import { TRANSFER_REFUSALS } from './transfer';

const FIELD_PROBLEMS = {
  required: (field) => `The ${field} is missing.`,
  too_long: (field) => `The ${field} is too long.`,
  too_many: () => 'That is more than can be saved at once.',
  taken: (field) => `That ${field} is already in use here.`,
  unavailable: (field) => `The ${field} that you chose is no longer on this site.`,
  not_after_start: () => 'The end must be after the start.',
  span_too_long: () => 'That runs for too many hours.',
  not_an_address: () => 'That is not an e-mail address.',
};

function invalid({ field, reason, message }) {
  const name = (REQUEST_FIELD_LABELS[field] ?? field.replaceAll('_', ' ')).toLowerCase();
  return message ?? FIELD_PROBLEMS[reason]?.(name) ?? `Check the ${name}.`;
}

/** A sentence for each key that a failure can carry. A function takes the refusal's details. */
const SENTENCES = {
  invalid,
  unreachable: 'Gateboard cannot be reached. Check your signal and try again.',
  not_stored: 'This could not be saved on your device, which may be full. Free some space and try again.',
  bad_call: 'That could not be saved as it is. Check it and try again.',
  too_large: 'That is too much to send at once.',
  unverified: 'Your e-mail address is not confirmed. Sign in again with a code.',
  no_account: 'Your account is not set up yet. Sign out, then sign in again.',
  not_member: 'You are not on this project. Ask one of its admins to invite you.',
  admins_only: 'Only an admin of this project can do that.',
  not_allowed: 'Your role on this project does not allow that.',
  plan_expired: "This project is read-only because its owner's plan has ended.",
  archived: 'This project is archived, so nothing in it can be changed.',
  project_cap: 'The free trial covers 2 projects. Upgrade to add more.',
  list_full: ({ most }) => `A list holds ${most.toLocaleString()} entries at most.`,
  invitation_gone: 'That invitation was already answered or withdrawn.',
  wrong_status: ({ status }) => `This booking is ${STATUS_LABELS[status].toLowerCase()} now, so that cannot be done.`,
  stale: 'This booking was changed meanwhile. Look at it again first.',
  conflicts: 'This booking conflicts with another.',
  ...APPROVALS_REFUSALS,
  ...BILLING_REFUSALS,
  ...COMMENTS_REFUSALS,
  ...SCHEDULING_REFUSALS,
  ...TEAM_REFUSALS,
  ...TRANSFER_REFUSALS,
};

export function sentenceFor(failure) {
  const sentence = SENTENCES[failure?.key] ?? 'Something went wrong. Try again.';
  return typeof sentence === 'function' ? sentence(failure.details) : sentence;
}
