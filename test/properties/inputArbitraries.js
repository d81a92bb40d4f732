import fc from 'fast-check';

// Any UTF-16 code unit, so lone surrogates and control characters occur too.
const codeUnitArbitrary = fc.nat(0xffff).map(code => String.fromCharCode(code));

export const textArbitrary = fc.oneof(
  fc.string(),
  fc.string({ unit: codeUnitArbitrary }),
);

const addressPartArbitrary = fc.constantFrom(
  ...['https://', 'HTTP://', 'https//', 'ftp://', 'blob:'],
  ...['mail.contoso.com', 'outlook.office365.com', 'outlook.com', 'localhost'],
  ...['[::1]', '0x7f.1', 'xn--', 'münchen.de', ':443', ':99999'],
  ...['/owa/', '/owa/auth/errorFE.aspx', '?realm=', '%E0%A4%A', '%00'],
  ...'@:/\\.#?%[] \u200B\uD800',
);

/** Text that is a web address, nearly one, or nothing like one. */
export const addressArbitrary = fc.oneof(
  textArbitrary,
  fc.webUrl({ withQueryParameters: true, withFragments: true }),
  fc.string({ unit: addressPartArbitrary, maxLength: 6 }),
);

function createMembersArbitrary(value) {
  if (Array.isArray(value)) {
    return fc.tuple(...value.map(createDamagedArbitrary));
  }
  if (value === null || typeof value !== 'object') {
    return fc.constant(value);
  }
  return fc.record(
    Object.fromEntries(
      Object.entries(value).map(([key, member]) => [
        key,
        createDamagedArbitrary(member),
      ]),
    ),
  );
}

function createDamagedArbitrary(value) {
  return fc.oneof(
    { weight: 60, arbitrary: createMembersArbitrary(value) },
    fc.jsonValue({ maxDepth: 2 }),
    textArbitrary,
    fc.constant(undefined),
  );
}

/**
 * The JSON of `validValue` with some members replaced or removed, or cut short.
 * Wholly random text would never get past the first check of a parser.
 */
export function createDamagedJsonArbitrary(validValue) {
  const validJson = JSON.stringify(validValue);
  return fc.oneof(
    {
      weight: 8,
      arbitrary: createDamagedArbitrary(validValue).map(value =>
        JSON.stringify(value),
      ),
    },
    fc.nat(validJson.length).map(length => validJson.slice(0, length)),
    textArbitrary,
  );
}
