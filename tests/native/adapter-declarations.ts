import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Lang, parse, type SgNode } from '@ast-grep/napi';
import { APP_DIRECTORY } from './expo-cli';

const ADAPTER_FILES = [
  'audio-engine',
  'background-task-runner',
  'car-bridge',
  'fetch',
  'ssdp-client',
  'native/create-background-task-runner',
  'native/create-native-clock',
];

const declarations = ADAPTER_FILES.flatMap((name) =>
  parse(Lang.TypeScript, readFileSync(path.join(APP_DIRECTORY, `src/adapters/${name}.ts`), 'utf8'))
    .root()
    .findAll({ rule: { any: [{ kind: 'interface_declaration' }, { kind: 'type_alias_declaration' }] } }),
);

function findNodes(node: SgNode, kind: string): SgNode[] {
  return node.findAll({ rule: { kind } });
}

function getFieldText(node: SgNode, field: string): string {
  return node.field(field)?.text() ?? '';
}

/** Includes the properties of nested object types, and those that `typeName` inherits from `HttpResource`. */
function findProperties(typeName: string): SgNode[] {
  const declaration = declarations.find((node) => getFieldText(node, 'name') === typeName);
  if (!declaration) {
    throw new Error(`No adapter declares typeName ${typeName}`);
  }
  const inheritedProperties = declaration.text().includes('extends HttpResource') ? findProperties('HttpResource') : [];
  return [...inheritedProperties, ...findNodes(declaration, 'property_signature')];
}

/** Returns each function as `name(parameter, parameter)`, with `?` after a nullable parameter. */
export function getFunctionSignatures(interfaceName: string): string[] {
  return findProperties(interfaceName)
    .map((property) => {
      const parameters = findNodes(property, 'required_parameter').map((parameter) => formatName(parameter, 'pattern'));
      return `${getFieldText(property, 'name')}(${parameters.join(', ')})`;
    })
    .sort();
}

/** Returns the property names, with `?` after a nullable one. */
export function getPropertyNames(typeName: string): string[] {
  return findProperties(typeName).map((property) => formatName(property, 'name'));
}

/** Returns every value of the `type` property of the union `typeName`. */
export function getDiscriminants(typeName: string): string[] {
  return findProperties(typeName)
    .filter((property) => getFieldText(property, 'name') === 'type')
    .flatMap((property) => findNodes(property, 'string_fragment').map((node) => node.text()));
}

function formatName(node: SgNode, nameField: string): string {
  return getFieldText(node, nameField) + (getFieldText(node, 'type').endsWith('| null') ? '?' : '');
}
