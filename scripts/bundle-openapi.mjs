// Merges backend/api/parts/*.yaml, one file per feature, into backend/api/openapi.yaml.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { parse, stringify } from 'yaml';

const apiDirectory = new URL('../backend/api/', import.meta.url);
const partsDirectory = new URL('parts/', apiDirectory);

function readPart(fileName) {
  return parse(readFileSync(new URL(fileName, partsDirectory), 'utf8'));
}

/** Copies source[group][name] into target, for example paths['/me'].get or components.schemas.Venue. */
function mergeGroups(target, source, fileName) {
  for (const [group, definitions] of Object.entries(source ?? {})) {
    target[group] ??= {};
    for (const [name, definition] of Object.entries(definitions)) {
      if (name in target[group]) throw new Error(`${fileName} redefines ${group} ${name}`);
      target[group][name] = definition;
    }
  }
}

const spec = readPart('base.yaml');
for (const fileName of readdirSync(partsDirectory).sort()) {
  if (fileName === 'base.yaml') continue;
  const part = readPart(fileName);
  mergeGroups(spec.paths, part.paths, fileName);
  mergeGroups(spec.components, part.components, fileName);
}

const header = '# Generated from parts/ by `npm run generate`. DO NOT EDIT.\n';
writeFileSync(new URL('openapi.yaml', apiDirectory), header + stringify(spec, { lineWidth: 120 }));
