/** Extracts the strings of app/ and src/ from their syntax trees, for comparison with the locale files. */
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { parseSync, traverse } from "@babel/core";

/** Stands for an expression in a template literal. */
export const WILDCARD = "*";

const SOURCE_DIRECTORIES = ["app", "src"];
const ERROR_CONSTRUCTOR_NAMES = ["AppError", "createImportError"];
const TEXT_PROPERTY_NAME =
  /^(aria-label|aria-valuetext|placeholder|subtitle|text1|text2|title|label|hint|accessibilityHint)$|Label$/;

/** Returns the values that an expression can have, following constants and conditions. Unknown parts are WILDCARD. */
function listValues(nodePath) {
  if (nodePath.isStringLiteral() || nodePath.isJSXText()) return [nodePath.node.value];
  if (nodePath.isJSXExpressionContainer()) return listValues(nodePath.get("expression"));
  if (nodePath.isConditionalExpression())
    return [nodePath.get("consequent"), nodePath.get("alternate")].flatMap(listValues);
  if (nodePath.isLogicalExpression()) return listValues(nodePath.get("right"));
  if (nodePath.isTemplateLiteral()) {
    const [head, ...tails] = nodePath.node.quasis.map(({ value }) => value.cooked);
    return nodePath
      .get("expressions")
      .reduce(
        (prefixes, expression, index) =>
          prefixes.flatMap((prefix) => listValues(expression).map((value) => prefix + value + tails[index])),
        [head],
      );
  }
  const binding = nodePath.isIdentifier() && nodePath.scope.getBinding(nodePath.node.name);
  const isConstant = binding?.kind === "const" && binding.path.get("id").isIdentifier();
  return isConstant ? listValues(binding.path.get("init")) : [WILDCARD];
}

function listSourcePaths() {
  return SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true })
      .filter((fileName) => fileName.endsWith(".js"))
      .map((fileName) => path.join(directory, fileName)),
  );
}

/**
 * Returns arrays of strings: `literals` (templates included), object `propertyNames`, `translatedKeys` (arguments of
 * `t`), `errorCodes` (those of AppErrors) and `displayedTexts` (JSX children and the values of text properties).
 */
export function extractSourceStrings() {
  const strings = { literals: [], propertyNames: [], translatedKeys: [], errorCodes: [], displayedTexts: [] };
  const visitor = {
    "StringLiteral|TemplateLiteral"(nodePath) {
      strings.literals.push(...listValues(nodePath));
    },
    "CallExpression|NewExpression"(nodePath) {
      const { name } = nodePath.node.callee;
      const [firstArgument] = nodePath.get("arguments");
      if (name === "t") strings.translatedKeys.push(...listValues(firstArgument));
      if (ERROR_CONSTRUCTOR_NAMES.includes(name)) strings.errorCodes.push(...listValues(firstArgument));
    },
    ObjectProperty(nodePath) {
      const { name = "" } = nodePath.node.key;
      strings.propertyNames.push(name);
      if (TEXT_PROPERTY_NAME.test(name)) strings.displayedTexts.push(...listValues(nodePath.get("value")));
    },
    JSXAttribute(nodePath) {
      const { name } = nodePath.node.name;
      // Outside JSX, a `message` is the technical description of an error.
      if (name === "message" || TEXT_PROPERTY_NAME.test(name))
        strings.displayedTexts.push(...listValues(nodePath.get("value")));
    },
    "JSXElement|JSXFragment"(nodePath) {
      strings.displayedTexts.push(...nodePath.get("children").flatMap(listValues));
    },
  };
  for (const sourcePath of listSourcePaths()) {
    const source = readFileSync(sourcePath, "utf8");
    traverse(parseSync(source, { configFile: false, parserOpts: { plugins: ["jsx"] } }), visitor);
  }
  return strings;
}
