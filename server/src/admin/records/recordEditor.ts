import type { ComponentChildren } from 'preact';

import type { Dependents } from '../../modules/registration/dependents.js';
import type { Locale } from '../../translations/locale.js';
import type { FormValues } from '../http/forms.js';

export interface NamedRecord {
  id: string;
  name: string;
}

/** Describes the add, edit and delete pages of one kind of record, for one request. */
export interface RecordEditor<Row extends NamedRecord> {
  labels: {
    list: string;
    create: string;
    /** What the deletion does, shown on its confirmation page. */
    deleteWarning: string;
  };
  defaultValues?: FormValues;
  /** `record` is undefined on the add page. */
  renderFields: (record?: Row) => ComponentChildren;
  /** The record's properties are the edit form's initial values. Throws `not_found`. */
  getRecord: (id: string) => Row;
  /** Returns the new id. This and `updateRecord` throw `InvalidFieldsError`. */
  createRecord: (values: FormValues) => string;
  updateRecord: (id: string, values: FormValues) => void;
  deleteRecord: (id: string) => void;
  listDependents?: (id: string) => Dependents[];
  /** The record's own page, if it has one. Otherwise saving leads to the list. */
  getDetailPath?: (id: string) => string;
}

/** Reads an editor's labels from the translator of the record's area. */
export function translateLabels(
  translate: (locale: Locale, key: 'list' | 'create' | 'deleteWarning') => string,
  locale: Locale
): RecordEditor<NamedRecord>['labels'] {
  return {
    list: translate(locale, 'list'),
    create: translate(locale, 'create'),
    deleteWarning: translate(locale, 'deleteWarning'),
  };
}
