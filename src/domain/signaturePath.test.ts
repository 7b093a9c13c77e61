import { MAX_SIGNATURE_PATH_LENGTH } from './limits';
import {
  buildStrokePath,
  findSignatureError,
  scaleToSignatureBox,
} from './signaturePath';

test.each([300, 480])(
  'the centre of a pad %i wide is the centre of the box',
  padWidth => {
    const centre = { x: padWidth / 2, y: padWidth / 4 };

    expect(scaleToSignatureBox(centre, padWidth)).toEqual({ x: 300, y: 150 });
  },
);

test('a stroke that leaves the pad is still valid', () => {
  const touches = [
    { x: 20.123456, y: 30 },
    { x: -40, y: 1e-9 },
    { x: 900, y: 700 },
  ];

  const svgPath = buildStrokePath(
    touches.map(touch => scaleToSignatureBox(touch, 320)),
  );

  expect(findSignatureError(svgPath)).toBeNull();
});

test('a stroke of one point is too small', () => {
  expect(findSignatureError(buildStrokePath([{ x: 50, y: 50 }]))).toBe(
    'signature_too_small',
  );
});

test('a path past the length limit is refused', () => {
  const svgPath = `M0 0${'L50 50'.repeat(MAX_SIGNATURE_PATH_LENGTH / 5)}`;

  expect(findSignatureError(svgPath)).toBe('string_too_long');
});
