import { resolveTimeZone } from '~common/format/timeZones';

const { DateTimeFormat } = Intl;

/** Rejects `unknownName`, as Hermes does for a name that is not in the phone's list. */
function rejectTimeZone(unknownName) {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options?.timeZone === unknownName) throw new RangeError('Incorrect timeZone information');
    return new DateTimeFormat(locale, options);
  });
}

afterEach(() => jest.restoreAllMocks());

it('keeps a name that the phone knows', () => {
  expect(resolveTimeZone('Asia/Saigon')).toBe('Asia/Saigon');
});

it('uses the current name of a renamed zone when the phone knows only that', () => {
  rejectTimeZone('Asia/Saigon');

  expect(resolveTimeZone('Asia/Saigon')).toBe('Asia/Ho_Chi_Minh');
});

it("uses the phone's zone for a zone that is newer than the phone's system", () => {
  rejectTimeZone('America/Coyhaique');

  expect(resolveTimeZone('America/Coyhaique')).toBe(
    new DateTimeFormat().resolvedOptions().timeZone
  );
});
