import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { edit, newSite } from '@/dev/stack/sites';
import { openApp, screen, tap, type } from '@/dev/testing/phone';

test('an edit that meets a newer copy asks, and keeping mine sends it', async () => {
  const site = await newSite();
  const request = await site.book();
  await openApp(site.member, site.path(`requests/${request.id}/edit`));
  await type('Title', 'Studs');
  await edit(site.admin, request, { notes: 'Use the hoist' });
  await tap('Save changes');
  await tap('Keep mine');
  await waitFor(async () => {
    expect(await site.admin.run((db) => db.from('requests').select())).toMatchObject([
      { title: 'Studs', notes: 'Use the hoist' },
    ]);
  });
});

test('a refused booking is listed on Sync, and discarding takes it off the phone', async () => {
  const site = await newSite();
  await openApp(site.member, site.path('requests/new'));
  await type('Title', 'Drywall');
  await tap(/^Gate:/);
  await tap('Gate A', 'radio');
  await site.admin.rpc('remove_list_item', { project_id: site.project.id, list: 'gates', item_id: site.gateA });
  await tap('Send for approval');

  await tap('Not sent: 1 change');
  await tap('Discard');
  await screen.findByText('Discard this?');
  await tap('Discard');
  await screen.findByText('Everything is sent');
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes('.outbox.'))).toEqual([]);
});
