import { watchMail } from '@/dev/stack/mail';
import { newEmail, newPerson } from '@/dev/stack/people';
import { newSite } from '@/dev/stack/sites';
import { outcomeOf, tally } from '@/dev/testing/refusals';

let site;
beforeAll(async () => {
  site = await newSite();
});

const asAdmin = (name, args) => site.admin.rpc(name, { project_id: site.project.id, ...args });
const invite = (emails, place) => asAdmin('invite_people', { emails, role: 'member', ...place });
const answer = (person, { id }, accept) => person.rpc('answer_invitation', { invitation_id: id, accept });

test('a paste is sorted, and a bad entry stops no other', async () => {
  const [fresh, invited] = [newEmail(), newEmail()];
  await invite([invited], { role: 'admin' });
  const emails = ['not an address', null, ` ${fresh.toUpperCase()} `, fresh, invited, site.member.email];

  expect(await asAdmin('preview_invitations', { emails })).toEqual({
    [invited]: 'invited',
    [site.member.email]: 'member',
  });
  expect(await invite(emails)).toEqual({ emails: [fresh], invited: 1, already_here: 2, not_addresses: 2 });
  expect(await asAdmin('search_invitations', { query: invited })).toMatchObject([{ role: 'admin' }]);
});

test('2,000 addresses go at once on a trial, and all can be listed and revoked; 2,001 are refused', async () => {
  const emails = Array.from({ length: 2000 }, (_, index) => `crew${index}@${site.project.id}.test`);
  await expect(invite([...emails, newEmail()])).rejects.toMatchObject({ details: { reason: 'too_many' } });
  expect(await invite(emails, { company: '100% Bulk' })).toMatchObject({ invited: 2000 });

  const listed = [];
  for (let page = 0; page <= 20; page += 1) {
    const found = await asAdmin('search_invitations', { query: '%', after: listed.at(-1) ?? '' });
    listed.push(...found.map((invitation) => invitation.email));
  }
  expect([...listed].sort()).toEqual([...emails].sort());
  expect(await asAdmin('revoke_invitations', { emails })).toBe(2000);
});

test('inviting tells the project nothing of who has an account, and mails nobody', async () => {
  const emails = [(await newPerson('Has An Account')).email, newEmail()];
  const mailed = await watchMail();
  expect(await asAdmin('preview_invitations', { emails })).toEqual({});
  await invite(emails);

  const [known, unknown] = await Promise.all(
    emails.map(async (query) => (await asAdmin('search_invitations', { query })).map(({ id, email, ...rest }) => rest)),
  );
  expect(known).toHaveLength(1);
  expect(known).toEqual(unknown);
  expect(await asAdmin('search_people', { query: 'Has An Account' })).toEqual([]);
  expect((await mailed()).filter((mail) => emails.includes(mail.email))).toEqual([]);
});

test('an invitation waits for a first sign-in, and is accepted once', async () => {
  const email = newEmail();
  await invite([email], { company: 'Summit Roofing' });
  const person = await newPerson('Kofi Mensah', { email });
  const [invitation] = await person.rpc('list_my_invitations');
  expect(invitation).toMatchObject({ project_name: 'Riverside Tower', invited_by_name: 'Dana Ortiz' });

  const twice = [answer(person, invitation, true), answer(person, invitation, true)];
  expect(await tally(twice)).toEqual({ done: 1, invitation_gone: 1 });
  expect(await person.rpc('list_projects')).toMatchObject([{ role: 'member', company: 'Summit Roofing' }]);
});

test.each([
  ['declined', (person, invitation) => answer(person, invitation, false)],
  ['revoked', (person) => asAdmin('revoke_invitations', { emails: [person.email] })],
])('an invitation that was %s is gone for both sides', async (_, end) => {
  const person = await newPerson();
  await invite([person.email]);
  const [invitation] = await person.rpc('list_my_invitations');
  await end(person, invitation);

  expect(await outcomeOf(answer(person, invitation, true))).toBe('invitation_gone');
  expect(await person.rpc('list_projects')).toEqual([]);
  expect(await asAdmin('search_invitations', { query: person.email })).toEqual([]);
});
