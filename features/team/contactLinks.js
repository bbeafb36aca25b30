// Some mail programs cut a longer link short without saying so.
const LONGEST_MAIL_LINK = 2000;

const digitsOf = (text) => text.replace(/[^\d+]/g, '');
// An address may hold ?, & or %, which would otherwise add fields to the mail.
const encodeAddress = (email) => encodeURIComponent(email).replace('%40', '@');

/** The comma makes the phone pause before it dials an extension. */
export const callLink = (phone) => `tel:${phone.split(/x/i).map(digitsOf).join(',')}`;
export const textLink = (phone) => `sms:${digitsOf(phone.split(/x/i)[0])}`;
export const mailLink = (email) => `mailto:${encodeAddress(email)}`;

/** A mail ready to send, with several people in Bcc. It is null when they are too many for one link. */
export function draftLink(emails, { subject, body }) {
  const content = `subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body.replaceAll('\n', '\r\n'))}`;
  if (emails.length === 1) return `${mailLink(emails[0])}?${content}`;
  const link = `mailto:?bcc=${emails.map(encodeAddress).join(',')}&${content}`;
  return link.length <= LONGEST_MAIL_LINK ? link : null;
}
