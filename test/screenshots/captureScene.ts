import path from "node:path";

import type { Simulator } from "test/e2e/support/browser";
import { findLayoutProblems } from "test/screenshots/findLayoutProblems";

export const OUTPUT_DIRECTORY = "build/screenshots";

/** The first variant is the one in which the steps run. */
export const VARIANTS = [
  { name: "light", colorScheme: "light", size: "standard", textScale: 1 },
  { name: "dark", colorScheme: "dark", size: "standard", textScale: 1 },
  { name: "small-dark", colorScheme: "dark", size: "small", textScale: 1 },
  { name: "small-light", colorScheme: "light", size: "small", textScale: 1 },
  { name: "small-text200", colorScheme: "light", size: "small", textScale: 2 },
  { name: "text200", colorScheme: "light", size: "standard", textScale: 2 },
] as const;

export type Variant = (typeof VARIANTS)[number];

/** Longer than the app's transitions. */
const TRANSITION_DURATION_MS = 600;

async function applyVariant({ page }: Simulator, { colorScheme, size, textScale }: Variant) {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(
    async (display) => {
      globalThis.phone.display.set(display);
      // React renders, the text is scaled, and `onLayout` handlers render again.
      for (let frameCount = 0; frameCount < 3; frameCount += 1) {
        await new Promise(requestAnimationFrame);
      }
    },
    { size, textScale },
  );
}

/** Saves the current screen in each variant. Resolves with one line for each layout problem. */
export async function captureScene(simulator: Simulator, sceneName: string, variants: Variant[]) {
  const { page, phone } = simulator;
  const variantNamesByProblem = new Map<string, string[]>();
  await page.waitForTimeout(TRANSITION_DURATION_MS);

  for (const variant of variants) {
    await applyVariant(simulator, variant);
    await page.screenshot({
      clip: await phone.boundingBox(),
      path: path.join(OUTPUT_DIRECTORY, variant.name, `${sceneName}.png`),
    });
    for (const problem of new Set(await page.getByTestId("app").evaluate(findLayoutProblems))) {
      const variantNames = variantNamesByProblem.get(problem) ?? [];
      variantNamesByProblem.set(problem, [...variantNames, variant.name]);
    }
  }
  await applyVariant(simulator, VARIANTS[0]);

  return [...variantNamesByProblem].map(
    ([problem, variantNames]) => `${sceneName}: ${problem} [${variantNames.join(", ")}]`,
  );
}
