import { printAsync } from 'expo-print';
import { Linking, Share } from 'react-native';
import { mailedCode, newEmail, newPerson } from '@/dev/stack/people';
import { newSite } from '@/dev/stack/sites';
import { openApp, screen, tap, type } from '@/dev/testing/phone';

let site;
beforeAll(async () => {
  site = await newSite();
});
beforeEach(() => {
  jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  jest.spyOn(Share, 'share').mockResolvedValue({});
});

const renewCode = () => site.admin.rpc('renew_join_code', { project_id: site.project.id });

test('an admin invites, and hands the text to their mail and to the share sheet', async () => {
  await openApp(site.admin, site.path('invite'));
  await type('E-mail addresses', 'Kofi <kofi@summit.test>; lena@summit.test');
  await screen.findByText('2 new');
  await tap('Invite');
  await tap('Send from your mail');
  expect(Linking.openURL.mock.lastCall[0]).toMatch(/^mailto:\?bcc=kofi@summit.test,lena@summit.test&subject=Join/);
  await tap('Share the text');
  expect(Share.share.mock.lastCall[0].message).toContain('Dana Ortiz has invited you to Riverside Tower');

  await tap('Done');
  await tap('Invited', 'radio');
  expect(await screen.findByText('lena@summit.test')).toBeOnTheScreen();
});

test('an admin prints the poster, and lets in someone who used it', async () => {
  const code = await renewCode();
  const asker = await newPerson('Deon Price');
  await asker.rpc('ask_to_join', { code, company: 'Crestline Paint' });
  await openApp(site.admin, site.path('join-code'));
  await tap('Print the poster');
  expect(printAsync.mock.lastCall[0].html).toContain(`/join/${code.slice(0, 5)}-${code.slice(5)}`);

  await tap('1 person asks to join');
  await tap('Let in Deon Price');
  await screen.findByText('Nobody is waiting');
  expect(await asker.rpc('list_projects')).toHaveLength(1);
});

test('the link that opened the app survives signing in', async () => {
  const email = newEmail();
  await openApp(null, `/join/${await renewCode()}`);
  await type('Work e-mail', email);
  await type('Code', await mailedCode(email, () => tap('Send code')));
  await type('Your name', 'Kim Adler');
  await tap('Continue');
  await type('Your company', 'Adler Tile');
  await tap('Ask to join');
  expect(await screen.findByText('Waiting for an admin to let you in')).toBeOnTheScreen();
});

test('a member adds their number on Profile', async () => {
  await openApp(site.member, '/profile');
  await tap(/^Phone:/);
  await type('Phone (optional)', '(212) 555-0142');
  await tap('Save');
  expect(await screen.findByLabelText('Phone: (212) 555-0142')).toBeOnTheScreen();
});

test('an admin calls someone from Team, and changes their company', async () => {
  const ada = await site.addMember('Ada Brooks');
  await ada.run((db) => db.from('profiles').update({ phone: '(212) 555-0111' }).eq('id', ada.id));
  await openApp(site.admin, site.path('team'));
  await tap('Call Ada Brooks');
  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:2125550111');

  await tap('Ada Brooks, Apex Mechanical');
  await tap('Role, company and equipment');
  await type('Company', 'Ironline Rebar');
  await tap('Save');
  await screen.findByText('Ironline Rebar');
  expect(await ada.rpc('list_projects')).toMatchObject([{ company: 'Ironline Rebar' }]);
});

test('Back from a link to a section leads to More', async () => {
  await openApp(site.admin, site.path('team'));
  await screen.findByText('Sam Keller');
  await tap('Back');
  expect(await screen.findByText('You are an admin here')).toBeVisible();
});
