import type { BridgeConfig } from '../config.js';
import { describeError } from '../connectionLoop.js';
import { openHomeAssistantSession } from '../homeAssistant/session.js';
import { openHubSession } from '../hubSession.js';
import { listCandidateLines, listNoteLines } from './entityReport.js';
import { listEntityMappings, listMappingProblems } from './mappingProblems.js';

const ignoreEvent = () => undefined;

function formatSection(title: string, lines: string[]): string[] {
  return lines.length > 0 ? [[title, ...lines.map(line => `  ${line}`)].join('\n')] : [];
}

/** Tries both connections and every mapping. It publishes nothing and calls no service. */
export async function runCheck(config: BridgeConfig) {
  const [homeAssistant, hub] = await Promise.allSettled([
    openHomeAssistantSession(config.homeAssistant, ignoreEvent),
    openHubSession(config.mildair, ignoreEvent),
  ]);
  const sections: string[] = [];
  const connections: string[] = [];
  const problems: string[] = [];

  if (homeAssistant.status === 'fulfilled') {
    const session = homeAssistant.value;
    session.close();
    connections.push(
      `Home Assistant ${session.version} at ${config.homeAssistant.url}, in ${session.temperatureUnit}`
    );
    sections.push(
      ...formatSection('Candidate entities', listCandidateLines(session)),
      ...formatSection('Notes', listNoteLines(config, session))
    );
    problems.push(...listMappingProblems(config, session.entities));
  } else {
    problems.push(
      `homeAssistant (${config.homeAssistant.url}): ${describeError(homeAssistant.reason)}`
    );
  }

  if (hub.status === 'fulfilled') {
    hub.value.close();
    connections.push(`Mildair at ${config.mildair.url}, as hub ${config.mildair.hubId}`);
  } else {
    problems.push(`mildair (${config.mildair.url}): ${describeError(hub.reason)}`);
  }

  const mappingCount = listEntityMappings(config).length;
  if (mappingCount === 0)
    problems.push('no entity is mapped yet: fill in sensors, units or weather');

  const isValid = problems.length === 0;
  const summary = isValid
    ? [`No problems. Mapped entities: ${mappingCount}.`]
    : formatSection('Problems', problems);
  return {
    isValid,
    report: [...formatSection('Connected', connections), ...sections, ...summary].join('\n\n'),
  };
}
