import { html } from './html';

test("users' text stays text in a page, however deep it is put", () => {
  const cells = ['<script>', 'A & "B"'].map((text) => html`<i>${text}</i>`);
  expect(String(html`<b>${cells}${null}${0}</b>`)).toBe('<b><i>&#60;script&#62;</i><i>A &#38; &#34;B&#34;</i>0</b>');
});
