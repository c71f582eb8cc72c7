import type { ComponentChildren } from 'preact';

import type { Mail } from '../../src/modules/auth/mailer.js';
import { DEMO_SPACES } from '../demoOffice.js';
import type { HubSimulator } from '../simulator/hubSimulator.js';

const STYLES = `
  body { margin: 0 auto; max-width: 760px; padding: 24px 16px; background: #141929; color: #f4f7fd; font: 15px/1.5 Roboto, sans-serif }
  form, article { display: flex; flex-wrap: wrap; gap: 10px; align-items: center; margin: 10px 0; padding: 14px 16px; border-radius: 18px; background: #273152 }
  strong { flex: 1 1 180px } a { color: #45cdfb } pre { width: 100%; margin: 0; white-space: pre-wrap; font: inherit; color: #aeb9d6 }
  button, input, select { height: 40px; padding: 0 14px; border: 0; border-radius: 20px; background: #333f66; color: inherit; font: inherit }
  input { width: 90px } button { background: #45cdfb; color: #0b1b2b; cursor: pointer }`;

const DEMO_UNITS = DEMO_SPACES.flatMap(space => space.units);
const DEMO_DEVICES = [
  ...DEMO_SPACES.map(({ sensorId, name }) => ({ id: sensorId, name: `${name} sensor` })),
  ...DEMO_UNITS.map(({ controllerId, name }) => ({ id: controllerId, name })),
];

function ActionForm(props: { action: string; title: string; children: ComponentChildren }) {
  return (
    <form method="post" action={`/simulator/${props.action}`}>
      <strong>{props.title}</strong>
      {props.children}
      <button>Apply</button>
    </form>
  );
}

function SwitchForm({
  action,
  title,
  isEnabled,
}: {
  action: string;
  title: string;
  isEnabled: boolean;
}) {
  return (
    <form method="post" action={`/simulator/${action}`}>
      <strong>
        {title}: {isEnabled ? 'on' : 'off'}
      </strong>
      <button name="enabled" value={String(!isEnabled)}>
        Turn {isEnabled ? 'off' : 'on'}
      </button>
    </form>
  );
}

function RecordSelect({
  name,
  records,
}: {
  name: string;
  records: { id: string; name: string }[];
}) {
  return (
    <select name={name} aria-label={name}>
      {records.map(record => (
        <option value={record.id}>{record.name}</option>
      ))}
    </select>
  );
}

export function PanelPage({ simulator, mail }: { simulator: HubSimulator; mail: Mail[] }) {
  const { isWithholdingAcks, isFrozen } = simulator.switches;
  return (
    <html lang="en">
      <head>
        <meta name="viewport" content="width=device-width" />
        <title>Mildair dev panel</title>
        <style>{STYLES}</style>
      </head>
      <body>
        <h1>Mildair dev panel</h1>
        <h2>Demo hub</h2>
        <SwitchForm
          action="withhold-acks"
          title="Withhold acknowledgements"
          isEnabled={isWithholdingAcks}
        />
        <SwitchForm
          action="disconnect"
          title="Hub disconnected"
          isEnabled={!simulator.isConnected()}
        />
        <SwitchForm action="freeze" title="Periodic reports paused" isEnabled={isFrozen} />
        <ActionForm action="co2" title="CO₂ in ppm (empty resets)">
          <RecordSelect name="spaceId" records={DEMO_SPACES} />
          <input name="co2Ppm" type="number" value="2400" aria-label="CO₂" />
        </ActionForm>
        <ActionForm action="fault" title="Fault code (empty clears)">
          <RecordSelect name="deviceId" records={DEMO_DEVICES} />
          <input name="faultCode" value="E5" aria-label="Fault code" />
        </ActionForm>
        <ActionForm action="wall-remote" title="Wall remote">
          <RecordSelect name="unitId" records={DEMO_UNITS} />
          <RecordSelect
            name="power"
            records={[
              { id: 'true', name: 'On' },
              { id: 'false', name: 'Off' },
            ]}
          />
          <input
            name="setpointC"
            type="number"
            min="18"
            max="30"
            step="0.5"
            value="21"
            aria-label="Setpoint"
          />
        </ActionForm>
        <h2>
          Mail <a href="/">↻</a>
        </h2>
        {mail.length === 0 && <p>Request a sign-in code, then reload this page.</p>}
        {mail.map(({ to, subject, text }) => (
          <article>
            <strong>{to}</strong>
            {subject}
            <pre>{text.trim()}</pre>
          </article>
        ))}
      </body>
    </html>
  );
}
