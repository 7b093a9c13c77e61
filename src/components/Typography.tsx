import { useContext } from 'react';
import { Text, type TextProps } from 'react-native';
import { type ColourName, colours, textStyles } from '../theme/tokens';
import { MaxFontScaleContext } from './FixedRegion';

interface TypographyProps extends TextProps {
  variant?: keyof typeof textStyles;
  colour?: ColourName;
  align?: 'center' | 'right';
}

export function Typography({
  variant = 'body',
  colour,
  align,
  style,
  ...textProps
}: TypographyProps) {
  const maxFontScale = useContext(MaxFontScaleContext);
  const color =
    colours[colour ?? (variant === 'caption' ? 'secondaryText' : 'text')];
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[textStyles[variant], { color, textAlign: align }, style]}
    />
  );
}
