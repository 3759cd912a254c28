import ts from 'typescript';

import { listCaptures } from './source-files';

/**
 * Compares a module's index.ts with its Kotlin module definition: the module name, and the names of events and of
 * synchronous and asynchronous functions.
 */
export function checkModuleInterface(typeScriptText: string, kotlinText: string): string[] {
  const declared = listTypeScriptMembers(typeScriptText);
  const defined = listKotlinMembers(kotlinText);
  return [
    ...declared
      .filter((member) => !defined.includes(member))
      .map((member) => `${member} is in TypeScript but not in Kotlin`),
    ...defined
      .filter((member) => !declared.includes(member))
      .map((member) => `${member} is in Kotlin but not in TypeScript`),
  ];
}

function listKotlinMembers(text: string): string[] {
  const definitions = [...text.matchAll(/\b(Name|Function|AsyncFunction)(?:<.*>)?\(\s*"(\w+)"/g)];
  const eventNames = listCaptures(text, /\bEvents\(([^)]*)\)/g).flatMap((list) =>
    listCaptures(list, /"?(\w+)"?/g),
  );
  return [
    ...definitions.map(([, kind, name]) => `${kind} ${name}`),
    ...eventNames.map((name) => `Event ${name}`),
  ];
}

function listTypeScriptMembers(text: string): string[] {
  const source = ts.createSourceFile('index.ts', text, ts.ScriptTarget.Latest, true);
  const moduleNames = listCaptures(text, /requireNativeModule<\w+>\(\s*'(\w+)'/g);
  const classMembers = source.statements
    .filter(ts.isClassDeclaration)
    .filter((declaration) => findBaseType(declaration)?.expression.getText() === 'NativeModule')
    .flatMap((declaration) => [...listFunctions(declaration), ...listEvents(declaration, source)]);
  return [...moduleNames.map((name) => `Name ${name}`), ...classMembers];
}

function findBaseType(
  declaration: ts.ClassDeclaration,
): ts.ExpressionWithTypeArguments | undefined {
  return declaration.heritageClauses?.[0]?.types[0];
}

function listFunctions(declaration: ts.ClassDeclaration): string[] {
  return declaration.members.filter(ts.isMethodDeclaration).map(({ name, type }) => {
    const kind = type?.getText().startsWith('Promise<') ? 'AsyncFunction' : 'Function';
    return `${kind} ${name.getText()}`;
  });
}

/** The event map is the type argument of `NativeModule`: a type literal, or an alias of one in the same file. */
function listEvents(declaration: ts.ClassDeclaration, source: ts.SourceFile): string[] {
  const typeArgument = findBaseType(declaration)?.typeArguments?.[0];
  const alias = source.statements
    .filter(ts.isTypeAliasDeclaration)
    .find(({ name }) => name.text === typeArgument?.getText());
  const eventMap = alias?.type ?? typeArgument;
  if (eventMap === undefined || !ts.isTypeLiteralNode(eventMap)) {
    return [];
  }
  return eventMap.members.map(({ name }) => `Event ${name?.getText()}`);
}
