import { uniq } from 'es-toolkit';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { format } from 'prettier';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'src/screens/licences/licences.json');
const LICENCE_FILE_PATTERN = /^licen[cs]e([.-].*)?$/i;
const COPYRIGHT_LINE_PATTERN = /(?<=^[# \t]*)copyright (?:\(c\)|©|\d{4}).*$/gim;
const MIT_HEADING_PATTERN = /^[#\s(]*(?:the )?mit licen[cs]e\)?(?: \(mit\))?\s*$/im;

/** Unmodified copies of each licence, for the components that ship no licence file. */
const STANDARD_TEXT_PATHS: Record<string, string> = {
  MIT: 'node_modules/react/LICENSE',
  'Apache-2.0': 'node_modules/typescript/LICENSE.txt',
};

interface Component {
  name: string;
  licence: string;
  author?: string;
  /** Null when the package ships no licence file. */
  fileText: string | null;
}

function readProjectFile(...segments: string[]): string {
  return readFileSync(path.join(ROOT_DIRECTORY, ...segments), 'utf8');
}

function readDependency(name: string): Component {
  const { license, author } = JSON.parse(readProjectFile('node_modules', name, 'package.json'));
  if (typeof license !== 'string') throw new Error(`${name} has no "license" in package.json`);
  const fileName = readdirSync(path.join(ROOT_DIRECTORY, 'node_modules', name)).find((entry) =>
    LICENCE_FILE_PATTERN.test(entry),
  );
  return {
    name,
    licence: license,
    author: author?.name ?? author?.replace(/\s*[<(].*/, ''),
    fileText: fileName ? readProjectFile('node_modules', name, fileName) : null,
  };
}

/** Removes the copyright lines and the hard line breaks, so that equal terms are stored once. */
function extractTerms(fileText: string): string {
  return fileText
    .replace(COPYRIGHT_LINE_PATTERN, '')
    .replace(MIT_HEADING_PATTERN, '')
    .replace(/END OF TERMS AND CONDITIONS[\s\S]*/, '')
    .replace(/^[-=#]+\s*$/gm, '')
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

function extractCopyright({ fileText, author }: Component): string {
  const lines = fileText?.match(COPYRIGHT_LINE_PATTERN)?.map((line) => line.trim());
  return lines ? uniq(lines).join('\n') : author ? `Copyright ${author}` : '';
}

function listComponents(): Component[] {
  const { dependencies } = JSON.parse(readProjectFile('package.json'));
  const fontLicence = readProjectFile('node_modules/@expo-google-fonts/figtree/LICENSE_FONT');
  return [
    { name: 'Figtree', licence: 'OFL-1.1', fileText: fontLicence },
    { name: 'Material Icons', licence: 'Apache-2.0', author: 'Google LLC', fileText: null },
    ...Object.keys(dependencies).map(readDependency),
  ];
}

function readTerms({ name, licence, fileText }: Component): string {
  if (fileText !== null) return extractTerms(fileText);
  const standardTextPath = STANDARD_TEXT_PATHS[licence];
  if (!standardTextPath) throw new Error(`STANDARD_TEXT_PATHS lacks ${licence}, used by ${name}`);
  return extractTerms(readProjectFile(standardTextPath));
}

async function generateLicences(): Promise<void> {
  const components = listComponents();
  const texts = uniq(components.map(readTerms));
  const entries = components.map((component) => ({
    name: component.name,
    licence: component.licence,
    copyright: extractCopyright(component),
    textIndex: texts.indexOf(readTerms(component)),
  }));
  const json = JSON.stringify({ entries, texts }, null, 2);
  writeFileSync(OUTPUT_PATH, await format(json, { parser: 'json' }));
}

void generateLicences();
