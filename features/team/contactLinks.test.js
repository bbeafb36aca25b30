import { callLink, draftLink, mailLink, textLink } from './contactLinks';

const TEXT = { subject: 'A & B', body: 'One\nTwo' };

test('a number is dialled without its punctuation, and its extension after a pause', () => {
  expect(callLink('+1 (212) 555-0142 ext. 12')).toBe('tel:+12125550142,12');
  expect(textLink('(212) 555-0142 x12')).toBe('sms:2125550142');
});

test('an address adds no field to the mail', () => {
  expect(mailLink('sam?bcc=x&y@apex.test')).toBe('mailto:sam%3Fbcc%3Dx%26y@apex.test');
});

test('several people are mailed in Bcc, and too many get no link rather than one cut short', () => {
  expect(draftLink(['a@x.test', 'b@x.test'], TEXT)).toBe(
    'mailto:?bcc=a@x.test,b@x.test&subject=A%20%26%20B&body=One%0D%0ATwo',
  );
  expect(draftLink(Array(300).fill('a@x.test'), TEXT)).toBeNull();
});
