import type { SiteSummary } from '../../modules/registration/siteSummary.js';
import { LinkButton } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { Icon } from '../ui/Icon.js';
import { useSitePath, useTranslate } from '../ui/pageContext.js';
import { Pill } from '../ui/Pill.js';
import { translateSites } from './translations.js';

function listSteps(summary: SiteSummary) {
  return [
    { name: 'spaces', subpath: 'spaces', isDone: summary.spaceCount > 0 },
    { name: 'hub', subpath: 'hubs/new', isDone: summary.hubs.total > 0 },
    { name: 'sensors', subpath: 'sensors/new', isDone: summary.sensors.total > 0 },
    { name: 'controllers', subpath: 'controllers/new', isDone: summary.controllers.total > 0 },
    { name: 'units', subpath: 'units/new', isDone: summary.unitCount > 0 },
    { name: 'connection', subpath: 'hubs', isDone: summary.hubs.seen > 0 },
    { name: 'presets', subpath: 'presets/new', isDone: summary.presetCount > 0 },
    { name: 'manager', subpath: 'accounts/new', isDone: summary.managerCount > 0 },
  ] as const;
}

/** Shown until every step is done. */
export function SetupChecklist({ summary }: { summary: SiteSummary }) {
  const t = useTranslate(translateSites);
  const getPath = useSitePath();
  const steps = listSteps(summary);
  const nextStep = steps.find(step => !step.isDone);
  if (!nextStep) return null;

  const doneCount = steps.filter(step => step.isDone).length;
  const progressText = t('progress', { doneCount, stepCount: steps.length });
  return (
    <Card title={t('checklist')} description={progressText}>
      <progress class="progress" value={doneCount} max={steps.length} aria-label={progressText} />
      <ol class="item-list">
        {steps.map((step, index) => (
          <li>
            <span class={step.isDone ? 'icon-circle good' : 'icon-circle'}>
              {step.isDone ? <Icon name="check" /> : index + 1}
            </span>
            <div>
              <strong>{t(`${step.name}.title`)}</strong>
              <small>{t(`${step.name}.text`)}</small>
            </div>
            {step.isDone ? (
              <Pill tone="good" label={t('done')} />
            ) : (
              <LinkButton
                href={getPath(step.subpath)}
                label={t('start')}
                variant={step === nextStep ? 'primary' : 'secondary'}
              />
            )}
          </li>
        ))}
      </ol>
    </Card>
  );
}
