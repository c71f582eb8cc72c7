import type { NamedCommand } from '../../modules/export/commandHistory.js';
import { formatSpace } from '../spaces/spaceOptions.js';
import { LocalTime } from '../ui/LocalTime.js';
import { useTranslate } from '../ui/pageContext.js';
import { Pill } from '../ui/Pill.js';
import { RecordName, Table } from '../ui/Table.js';
import { SettingsSummary } from '../units/SettingsSummary.js';
import { translateCommands } from './translations.js';

const RESULT_TONES = { pending: 'cool', ok: 'good', timeout: 'fair', rejected: 'poor' } as const;

const SKIP_REASONS = ['hub_offline', 'controller_offline', 'controller_fault'] as const;

/** Any code other than a skip reason is the hub's own, and is shown as the hub sent it. */
function ErrorCause({ errorCode }: { errorCode: string }) {
  const t = useTranslate(translateCommands);
  const skipReason = SKIP_REASONS.find(reason => reason === errorCode);
  return <small>{skipReason ? t(skipReason) : errorCode}</small>;
}

export function CommandTable({ rows }: { rows: NamedCommand[] }) {
  const t = useTranslate(translateCommands);
  const getAuthor = ({ command, userName }: NamedCommand) =>
    command.userId === null ? command.scheduleName : (userName ?? t('deletedAccount'));
  return (
    <Table
      rows={rows}
      columns={[
        {
          header: t('unit'),
          render: ({ unitName, space }) => (
            <RecordName name={unitName} detail={formatSpace(space)} />
          ),
        },
        { header: t('time'), render: ({ command }) => <LocalTime at={command.at} /> },
        {
          header: t('change'),
          render: ({ command: { payload, presetName } }) => (
            <>
              <SettingsSummary {...payload} />
              {presetName && <small>{presetName}</small>}
            </>
          ),
        },
        {
          header: t('source'),
          render: row => (
            <RecordName name={t(`source.${row.command.source}`)} detail={getAuthor(row)} />
          ),
        },
        {
          header: t('result'),
          render: ({ command: { result, errorCode } }) => (
            <>
              <Pill tone={RESULT_TONES[result]} label={t(`result.${result}`)} />
              {errorCode && <ErrorCause errorCode={errorCode} />}
            </>
          ),
        },
      ]}
    />
  );
}
