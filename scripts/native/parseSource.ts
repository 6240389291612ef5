import swift from '@ast-grep/lang-swift';
import { Lang, parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

import { readText } from './readFiles';

/** Field types in TypeScript notation, by `TypeName.fieldName`. */
type FieldTypes = Record<string, string>;

const SWIFT_SCALAR_TYPES: Record<string, string> = {
  String: 'string',
  Bool: 'boolean',
  Int: 'number',
  Double: 'number',
};

registerDynamicLanguage({ swift });

/** The parser reports an unexpected token as ERROR, and a missing token as a node without text. */
function findInvalidNodes(node: SgNode): SgNode[] {
  if (node.kind() === 'ERROR' || node.text() === '') return [node];
  return node.children().flatMap(findInvalidNodes);
}

/** Returns each error as `path:line`. */
export function listSwiftSyntaxErrors(filePath: string): string[] {
  const root = parse('swift', readText(filePath)).root();
  return findInvalidNodes(root).map((node) => `${filePath}:${node.range().start.line + 1}`);
}

function convertSwiftType(type: string): string {
  if (type.endsWith('?')) return `${convertSwiftType(type.slice(0, -1))} | null`;
  if (type.startsWith('[')) return `${convertSwiftType(type.slice(1, -1))}[]`;
  return SWIFT_SCALAR_TYPES[type] ?? type;
}

function listFields(root: SgNode, typeKind: string, fieldKind: string): [string, string][] {
  return root.findAll({ rule: { kind: typeKind } }).flatMap((typeNode) =>
    typeNode.findAll({ rule: { kind: fieldKind } }).map((fieldNode): [string, string] => {
      const name = `${typeNode.field('name')?.text()}.${fieldNode.field('name')?.text()}`;
      const annotation = fieldNode.find({ rule: { kind: 'type_annotation' } })?.text() ?? '';
      return [name, annotation.replace(/^:\s*/, '')];
    }),
  );
}

export function readSwiftFieldTypes(filePath: string): FieldTypes {
  const root = parse('swift', readText(filePath)).root();
  // The grammar's class_declaration includes structs.
  const fields = listFields(root, 'class_declaration', 'property_declaration');
  return Object.fromEntries(fields.map(([name, type]) => [name, convertSwiftType(type)]));
}

export function readTypeScriptFieldTypes(filePath: string): FieldTypes {
  const root = parse(Lang.TypeScript, readText(filePath)).root();
  return Object.fromEntries(listFields(root, 'interface_declaration', 'property_signature'));
}
