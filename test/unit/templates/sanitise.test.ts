import { draftPage, printedPage, templatePage } from '../../../src/domain/templates/pages';
import { sanitise } from '../../../src/domain/templates/sanitise';
import { editorPage } from '../../../src/screens/Templates/editor/editorPage';

test.each([
  ['a script', '<script>steal()</script>', ''],
  ['a picture', '<img src="https://stranger.invalid/{{employee.nationalId}}">', ''],
  ['a link', '<a href="https://stranger.invalid/{{employee.nationalId}}">aici</a>', 'aici'],
  ['a handler', '<p onclick="steal()">a</p>', '<p>a</p>'],
  ['a style sheet', '<style>@import "https://stranger.invalid";</style>', ''],
  ['a redirect', '<meta http-equiv="refresh" content="0;url=https://stranger.invalid">', ''],
  ['a frame', '<iframe srcdoc="x"></iframe>', ''],
  ['hidden text', '<p style="display: none; color: white">a</p>', '<p style>a</p>'],
  ['a placeholder in a style', '<p style="text-align: {{employee.name}}">a</p>', '<p style>a</p>'],
  ['a placeholder as a list’s start', '<ol start="{{employee.name}}"></ol>', '<ol></ol>'],
])('%s does not survive', (_, hostile, left) => {
  expect(sanitise(hostile)).toBe(left);
});

test('all that the editor can make survives', () => {
  const text =
    '<h1 style="text-align:center;">A</h1><h2>B</h2><ol start="3"><li><p><strong>a</strong><br>' +
    '<em>b</em><u>c</u></p></li></ol><ul><li><p>d</p></li></ul>';
  expect(sanitise(text)).toBe(text);
});

const labelOf = key => key;
const filling = template => ({ template, values: new Map(), labelOf });

test.each([
  ['shown', template => templatePage(template, labelOf)],
  ['edited', template => editorPage(template.bodyHtml, { name: '', hint: '', labelOf })],
  [
    'filled in',
    template => draftPage(filling(template), '2027-01-08', { width: 360, color: 'white' }),
  ],
  ['printed', template => printedPage(filling(template), { number: 1, date: '2027-01-08' })],
])('a stranger’s template is sanitised, and may load nothing, where it is %s', (_, pageOf) => {
  const page = pageOf({ title: 'Act', bodyHtml: '<a href="https://stranger.invalid">Semnați</a>' });

  expect(page.match(/stranger\.invalid|Semnați|default-src 'none'/g)).toEqual([
    "default-src 'none'",
    'Semnați',
  ]);
});
