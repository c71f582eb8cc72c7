import { type Option, SelectField } from '../ui/fields.js';
import { useSitePath, useTranslate } from '../ui/pageContext.js';
import type { FieldProps } from '../ui/useField.js';
import { translateDevices } from './translations.js';

interface ReferenceFieldProps extends Pick<FieldProps, 'hint' | 'errorMessages'> {
  kind: 'space' | 'hub' | 'controller';
  options: Option[];
}

/** Selects another record of the site, or links to where the first one is added. */
export function ReferenceField({ kind, ...props }: ReferenceFieldProps) {
  const t = useTranslate(translateDevices);
  const getPath = useSitePath();
  const addLink = <a href={getPath(`${kind}s/new`)}>{t(`missing.${kind}s`)}</a>;
  return (
    <SelectField
      {...props}
      name={`${kind}Id`}
      label={t(kind)}
      hint={props.options.length === 0 ? addLink : props.hint}
    />
  );
}
