import { byName, foldCase } from '../text';

test.each([
  [['Box', 'Box 1', 'box 2', 'Box 003', 'Box 10', 'Box A']],
  [['A2-9', 'A2-10', 'A10-1']],
  [['Drill', 'Étagère', 'File']],
  [['9007199254740992', '9007199254740993', '10000000000000000000']],
])('names sort as %j', (names) => {
  const sorted = names
    .map((name) => ({ name }))
    .reverse()
    .sort(byName);
  expect(sorted.map(({ name }) => name)).toEqual(names);
});

test.each([
  ['Étagère', 'etagere'],
  ['Гвозди', 'гвозди'],
  ['Velcro™', 'velcrotm'],
  ['Κουτί μπαταρίας', 'ΚΟΥΤΙ'],
  ['Λάστιχο', 'ΛΑΣ'],
])('%s starts with %s once folded', (name, typed) => {
  expect(foldCase(name).slice(0, typed.length)).toBe(foldCase(typed));
});
