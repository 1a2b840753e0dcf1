import { compareItems } from './comparisons.mjs';
import { IOS_DIRECTORIES, readText } from './project-files.mjs';
import { createParser } from './syntax-tree.mjs';

const SWIFT_PATH = `${IOS_DIRECTORIES.shared}/ActivityPayload.swift`;
const PAYLOAD_PATH = 'src/services/native/activityPayload.ts';
const RECIPE_PATH = 'src/domain/recipe.ts';

const SWIFT_PRIMITIVES = { string: 'String', number: 'Double', boolean: 'Bool' };

function getName(node) {
  return node.childForFieldName('name').text;
}

function getAnnotatedType(node) {
  return node.descendantsOfType('type_annotation')[0].lastNamedChild.text;
}

function toSwiftType(typeScriptType) {
  return typeScriptType
    .replace(/^\w+/, name => SWIFT_PRIMITIVES[name] ?? name)
    .replace(/^(\w+)\[\]/, '[$1]')
    .replace(' | null', '?');
}

/** Describes each field of `declarations` as `Owner.field: Type`. */
function listFields(declarations, fieldNodeType, convertType = type => type) {
  return declarations.flatMap(declaration =>
    declaration
      .descendantsOfType(fieldNodeType)
      .map(
        field =>
          `${getName(declaration)}.${getName(field)}: ${convertType(getAnnotatedType(field))}`,
      ),
  );
}

function listToneNodes(declarations, memberNodeType) {
  return declarations
    .find(declaration => getName(declaration) === 'StepTone')
    .descendantsOfType(memberNodeType);
}

async function listDeclarations(grammarName, filePath, nodeType) {
  const parser = await createParser(grammarName);
  return parser.parse(readText(filePath)).rootNode.descendantsOfType(nodeType);
}

/** The Swift types decode exactly the JSON that TypeScript sends. */
export async function* checkActivityPayload() {
  const swiftTypes = await listDeclarations('swift', SWIFT_PATH, 'class_declaration');
  const interfaces = await listDeclarations('typescript', PAYLOAD_PATH, 'interface_declaration');
  const aliases = await listDeclarations('typescript', RECIPE_PATH, 'type_alias_declaration');

  yield* compareItems(
    SWIFT_PATH,
    listFields(swiftTypes, 'property_declaration'),
    listFields(interfaces, 'property_signature', toSwiftType),
  );
  yield* compareItems(
    `StepTone in ${SWIFT_PATH}`,
    listToneNodes(swiftTypes, 'enum_entry').map(getName),
    listToneNodes(aliases, 'string_fragment').map(node => node.text),
  );
}
