/**
 * Checks the native projects without a platform SDK. Run it from the project's root directory.
 * Usage: npm run check:native [-- CHECK_NAME...]
 */
import { checkActivityPayload } from './activity-payload.mjs';
import { checkAndroidProject } from './android-project.mjs';
import { checkAutolinking } from './autolinking.mjs';
import { checkPropertyLists } from './property-lists.mjs';
import { checkResources } from './resources.mjs';
import { checkSyntax } from './syntax.mjs';
import { checkTurboModule } from './turbo-module.mjs';
import { checkXcodeProject } from './xcode-project.mjs';

/** Each check is a generator that yields one message per problem. */
const CHECKS = {
  syntax: checkSyntax,
  'turbo-module': checkTurboModule,
  'activity-payload': checkActivityPayload,
  'xcode-project': checkXcodeProject,
  'property-lists': checkPropertyLists,
  'android-project': checkAndroidProject,
  resources: checkResources,
  autolinking: checkAutolinking,
};

async function collectProblems(checkName) {
  if (!Object.hasOwn(CHECKS, checkName)) {
    return [`Unknown check; expected one of ${Object.keys(CHECKS).join(', ')}`];
  }
  const problems = [];
  try {
    for await (const problem of CHECKS[checkName]()) {
      problems.push(problem);
    }
  } catch (error) {
    problems.push(error.stack);
  }
  return problems;
}

const requestedNames = process.argv.slice(2);
for (const checkName of requestedNames.length > 0 ? requestedNames : Object.keys(CHECKS)) {
  const problems = await collectProblems(checkName);
  console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${checkName}`);
  for (const problem of problems) {
    console.log(`  ${problem}`);
    process.exitCode = 1;
  }
}
