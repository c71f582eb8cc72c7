import { en } from '~common/translations/en';
import { getErrorMessage } from '~common/translations/getErrorMessage';
import { i18n } from '~common/translations/i18n';
import { ko } from '~common/translations/ko';

import openApiDocument from '../../../server/openapi.json';

const flattenStrings = (resource, prefix = '') =>
  Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`)
  );

const listKeys = resource =>
  flattenStrings(resource)
    .map(([key]) => key)
    .sort();

/** `count` is left out because a singular form may spell the number as a word. */
const listPlaceholders = resource =>
  Object.fromEntries(
    flattenStrings(resource).map(([key, text]) => [key, new Set(text.match(/{{(?!count}}).+?}}/g))])
  );

describe('translations', () => {
  it('has every key in both languages', () => {
    expect(listKeys(ko)).toEqual(listKeys(en));
  });

  it('uses the same placeholders in both languages', () => {
    expect(listPlaceholders(ko)).toEqual(listPlaceholders(en));
  });

  it('has a message for every error code of the API', () => {
    const codes = openApiDocument.components.schemas.Problem.properties.code.enum;
    expect(Object.keys(en.common.errors)).toEqual(expect.arrayContaining(codes));
  });

  it('shows the generic message for an unknown error code', () => {
    expect(getErrorMessage(i18n.t, 'constructor')).toBe(en.common.errors.unknown);
  });
});
