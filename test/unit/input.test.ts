import { parseEmail } from '@pipit/domain/input/email';
import { parseImei } from '@pipit/domain/input/imei';
import { parseName } from '@pipit/domain/input/name';
import {
  formatPhoneNumber,
  parsePhoneNumber,
} from '@pipit/domain/input/phoneNumber';
import { parseVerificationCode } from '@pipit/domain/input/verificationCode';
import { parsePairingUri } from '@pipit/domain/pairingUri';

describe('parseImei', () => {
  it.each([
    '352099001761481',
    '35 209900 176148 1',
    'IMEI: 35-209900-176148-1',
    'IMEI1: 352099001761481',
    'imei 352099/00/176148/1\n',
    '３５２０９９００１７６１４８１',
  ])('parses %j to the 15 digits', input => {
    expect(parseImei(input)).toEqual({
      isValid: true,
      value: '352099001761481',
    });
  });

  it.each([
    ['35209900176148', 'An IMEI has 15 digits. You’ve entered 14.'],
    ['3520990017614811', 'An IMEI has 15 digits. You’ve entered 16.'],
    ['352O99001761481', 'An IMEI has digits only, no letters.'],
  ])('rejects %j and names the cause', (input, message) => {
    expect(parseImei(input)).toEqual({ isValid: false, message });
  });
});

describe('parsePhoneNumber', () => {
  it.each([
    ['(541) 555-0117', 'US', '+15415550117'],
    ['+1 541.555.0117', undefined, '+15415550117'],
    ['+44 (0)20 7946 0958', 'US', '+442079460958'],
    ['0044 20 7946 0958', 'DE', '+442079460958'],
    ['\u202A+1\u00A0(541) 555\u20110117\u202C', undefined, '+15415550117'],
    ['\u200E+1 \u200E541 555 0117', undefined, '+15415550117'],
    ['tel:+15415550117', undefined, '+15415550117'],
  ])('parses %j in region %s to E.164', (input, regionCode, expected) => {
    expect(parsePhoneNumber(input, regionCode)).toEqual({
      isValid: true,
      value: expected,
    });
  });

  it.each([
    [
      '(541) 555-0117',
      undefined,
      'Check the number and start it with its country code, like +1 or +44.',
    ],
    ['+1 541 555', 'US', 'That number doesn’t look right. Check the digits.'],
    [
      '+1 541 555 0117 ext. 12',
      'US',
      'Enter a direct number, without an extension.',
    ],
    [' ', 'US', 'Enter a phone number.'],
  ])(
    'rejects %j in region %s and names the cause',
    (input, regionCode, message) => {
      expect(parsePhoneNumber(input, regionCode)).toEqual({
        isValid: false,
        message,
      });
    },
  );
});

it('formats a phone number in international notation', () => {
  expect(formatPhoneNumber('+15415550117')).toBe('+1 541 555 0117');
});

describe('parseEmail', () => {
  it.each([
    ' Sam@Example.com ',
    'Sam Rivera <sam@example.com>',
    'mailto:sam@example.com',
    '\u200Esam@example.com\n',
  ])('normalizes %j', input => {
    expect(parseEmail(input)).toEqual({
      isValid: true,
      value: 'sam@example.com',
    });
  });

  it.each([
    '',
    'sam',
    'sam@example',
    'sam@example.com, alex@example.com',
    'sam@example.com\r\nBcc: alex@example.com',
  ])('rejects %j', input => {
    expect(parseEmail(input).isValid).toBe(false);
  });
});

describe('parseVerificationCode', () => {
  it.each(['123 456', ' 123-456\n', '١٢٣٤٥٦'])('parses %j', input => {
    expect(parseVerificationCode(input)).toEqual({
      isValid: true,
      value: '123456',
    });
  });

  it('rejects 5 digits', () => {
    expect(parseVerificationCode('12345').isValid).toBe(false);
  });
});

describe('parseName', () => {
  it.each(['Zoë', '小明', "O'Neil", 'ليلى', 'Mia 👩‍🚀'])(
    'keeps %j unchanged',
    input => {
      expect(parseName(input)).toEqual({ isValid: true, value: input });
    },
  );

  it('replaces line breaks with a space', () => {
    expect(parseName(' Mia\r\nRose ')).toEqual({
      isValid: true,
      value: 'Mia Rose',
    });
  });

  it.each(['  ', 'a'.repeat(41)])('rejects %j', input => {
    expect(parseName(input).isValid).toBe(false);
  });
});

describe('parsePairingUri', () => {
  it('returns the IMEI and the token', () => {
    expect(
      parsePairingUri('pipit://pair?imei=352099001761481&token=a-b_C1'),
    ).toEqual({ imei: '352099001761481', pairingToken: 'a-b_C1' });
  });

  it('returns null for another QR code', () => {
    expect(parsePairingUri('https://example.com/menu')).toBeNull();
  });
});
