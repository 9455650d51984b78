import {
  editAllowedCallers,
  editEmergencyPhones,
  editSchoolMode,
} from '@pipit/domain/settingsEdits';
import type { SchoolModeRange } from '@pipit/domain/types/watch';

const [FIRST, SECOND, THIRD] = ['+15415550101', '+15415550102', '+15415550103'];
const MORNING: SchoolModeRange = {
  weekdays: [1],
  startMinute: 480,
  endMinute: 720,
};
const AFTERNOON: SchoolModeRange = {
  weekdays: [1],
  startMinute: 780,
  endMinute: 900,
};

describe('editEmergencyPhones', () => {
  it.each([
    ['appends a new number', { newItem: THIRD }, [FIRST, SECOND, THIRD]],
    ['removes a number', { oldItem: FIRST }, [SECOND]],
    [
      'replaces a number at its index',
      { oldItem: FIRST, newItem: THIRD },
      [THIRD, SECOND],
    ],
    ['ignores a repeated addition', { newItem: FIRST }, [FIRST, SECOND]],
    ['ignores a repeated removal', { oldItem: THIRD }, [FIRST, SECOND]],
  ])('%s', (_title, edit, expected) => {
    expect(editEmergencyPhones([FIRST, SECOND], edit)).toEqual(expected);
  });

  it('appends the replacement of a number that has been removed', () => {
    expect(
      editEmergencyPhones([FIRST], { oldItem: SECOND, newItem: THIRD }),
    ).toEqual([FIRST, THIRD]);
  });
});

describe('editAllowedCallers', () => {
  it('identifies a caller by number', () => {
    const callers = [{ name: 'Grandma', phoneE164: FIRST }];

    expect(
      editAllowedCallers(
        { enabled: true, callers },
        { oldItem: { name: 'Rosa', phoneE164: FIRST } },
      ),
    ).toEqual({ enabled: true, callers: [] });
  });
});

describe('editSchoolMode', () => {
  it('enables school mode with its first range', () => {
    expect(
      editSchoolMode({ enabled: false, ranges: [] }, { newItem: MORNING }),
    ).toEqual({ enabled: true, ranges: [MORNING] });
  });

  it('keeps school mode disabled when a second range is added', () => {
    expect(
      editSchoolMode(
        { enabled: false, ranges: [MORNING] },
        { newItem: AFTERNOON },
      ),
    ).toEqual({ enabled: false, ranges: [MORNING, AFTERNOON] });
  });

  it('disables school mode when its last range is removed', () => {
    expect(
      editSchoolMode(
        { enabled: true, ranges: [MORNING] },
        { oldItem: { ...MORNING } },
      ),
    ).toEqual({ enabled: false, ranges: [] });
  });
});
