import { parseOptions } from './options';

const parse = (line) => parseOptions(line.split(' ').filter(Boolean));

test.each([
  ['', { command: 'build', draft: false }],
  ['--preview cat cow --out a.png', { command: 'preview', ids: ['cat', 'cow'], size: 400 }],
  ['--sheet out --family seated --blind', { dir: 'out', family: 'seated', layout: 'blind' }],
  ['--sheet out cat --steps --size 300', { ids: ['cat'], layout: 'steps', size: 300 }],
])('reads "%s"', (line, expected) => {
  expect(parse(line)).toMatchObject(expected);
});

test.each([
  ['cat', 'need --preview or --sheet'],
  ['--out a.png', 'does not apply to a build'],
  ['--preview cat', '--out FILE'],
  ['--preview cat --out a.png --size big', 'whole number'],
  ['--sheet out --family flying', 'must be one of'],
  ['--sheet out --steps --blind', 'either'],
])('refuses "%s"', (line, message) => {
  expect(() => parse(line)).toThrow(message);
});
