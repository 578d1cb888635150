import { html } from '../../../src/domain/papers/html';

test('text put in a page stays text', () => {
  expect(html`<p>${'Pop & Fiii <Vest> $&'}</p>`.markup).toBe(
    '<p>Pop &#38; Fiii &#60;Vest&#62; $&#38;</p>',
  );
});

test('markup nests, and missing parts leave nothing', () => {
  expect(html`<p>${[html`<b>${0}</b>`, false, null]}</p>`.markup).toBe('<p><b>0</b></p>');
});
