/** The rules that the server also implements. `server/tests/test_rule_cases.py` runs the same cases. */
import ruleCases from '../../rule-cases.json';
import { isTaskComplete } from './chartRules';
import { computeDistanceM, getClockInWindowState } from './clockRules';
import { findSignatureError } from './signaturePath';

test.each(ruleCases.distance)(
  'distance: $name',
  ({ from, to, expectedMeters }) => {
    expect(Math.round(computeDistanceM(from, to))).toBe(expectedMeters);
  },
);

test.each(ruleCases.clockInWindow)(
  'clock-in window: $name',
  ({ effectiveTime, expectedState, ...visit }) => {
    expect(getClockInWindowState(visit, Date.parse(effectiveTime))).toBe(
      expectedState,
    );
  },
);

test.each(ruleCases.taskCompleteness)(
  'task completeness: $name',
  ({ isComplete, ...task }) => {
    expect(isTaskComplete(task)).toBe(isComplete);
  },
);

test.each(ruleCases.signatureValidity)(
  'signature validity: $name',
  ({ svgPath, expectedError }) => {
    expect(findSignatureError(svgPath)).toBe(expectedError);
  },
);
