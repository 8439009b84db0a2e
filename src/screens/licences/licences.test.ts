import packageJson from '../../../package.json';
import licences from './licences.json';

it('lists the font, the icons and every dependency (run `npm run licences` to update)', () => {
  expect(licences.entries.map(({ name }) => name).sort()).toEqual(
    ['Figtree', 'Material Icons', ...Object.keys(packageJson.dependencies)].sort(),
  );
});

it('has the terms of every entry', () => {
  const incompleteEntries = licences.entries.filter(
    ({ textIndex }) => !/warrant/i.test(licences.texts[textIndex] ?? ''),
  );

  expect(incompleteEntries).toEqual([]);
});
