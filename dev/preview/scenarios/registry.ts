import type { Scenario, Scenarios } from './types';

// The files generate weather when they are evaluated, so a start without a scenario loads none.
const fileLoaders = import.meta.glob<Scenarios>('./*.scenarios.ts', {
  import: 'scenarios',
});

async function loadScenariosByName(): Promise<Map<string, Scenario>> {
  const files = await Promise.all(
    Object.values(fileLoaders).map(loadFile => loadFile()),
  );
  return new Map(files.flatMap(scenarios => Object.entries(scenarios)));
}

export async function listScenarioNames(): Promise<string[]> {
  return [...(await loadScenariosByName()).keys()];
}

export async function loadScenario(name: string): Promise<Scenario> {
  const scenario = (await loadScenariosByName()).get(name);
  if (!scenario) {
    throw new Error(`No scenario has the name "${name}"`);
  }
  return scenario;
}
