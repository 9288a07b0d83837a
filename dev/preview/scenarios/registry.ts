import type { Scenario, Scenarios } from './types';

const scenariosByFile = import.meta.glob<Scenarios>('./*.scenarios.ts', {
  eager: true,
  import: 'scenarios',
});

const scenariosByName = new Map(
  Object.values(scenariosByFile).flatMap(scenarios =>
    Object.entries(scenarios),
  ),
);

export const SCENARIO_NAMES = [...scenariosByName.keys()];

export function getScenario(name: string): Scenario {
  const scenario = scenariosByName.get(name);
  if (!scenario) {
    throw new Error(`No scenario has the name "${name}"`);
  }
  return scenario;
}
