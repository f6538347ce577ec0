import { exitWithError } from '@doorsill/server/src/exitWithError';

import { startPreviewStack } from '../browser/previewStack';
import { OUTPUT_DIRECTORY } from './capture';
import { captureExceptionalStates } from './exceptionalStates';
import { captureFirstLease } from './firstLease';
import { capturePortfolio } from './portfolio';

const SCENARIOS = {
  firstLease: captureFirstLease,
  portfolio: capturePortfolio,
  exceptionalStates: captureExceptionalStates,
};

/** Runs the scenarios in `scenarioNames`, or all of them if it is empty. */
async function captureScenarios(scenarioNames: string[]): Promise<void> {
  const unknownName = scenarioNames.find((name) => !(name in SCENARIOS));
  if (unknownName) {
    throw new Error(
      `Unknown scenario ${unknownName}; expected one of ${Object.keys(SCENARIOS).join(', ')}`
    );
  }
  const stack = await startPreviewStack();
  try {
    for (const [name, captureScenario] of Object.entries(SCENARIOS)) {
      if (scenarioNames.length === 0 || scenarioNames.includes(name)) await captureScenario(stack);
    }
  } finally {
    await stack.close();
  }
  console.log(`Saved in ${OUTPUT_DIRECTORY}`);
}

captureScenarios(process.argv.slice(2)).catch(exitWithError);
