import type { ReactNode } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';

type RenderText = (props: TextProps, ref: unknown) => ReactNode;

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  const { fontSize, lineHeight } = StyleSheet.flatten([props.style]);
  if (props.allowFontScaling === false || fontSize === undefined) {
    return props;
  }
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity);
  const scaledStyle = {
    fontSize: fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/** Applies a phone's font scale setting, which react-native-web does not implement. */
export function emulateFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = fontScale;
  });

  const components = [Text, TextInput] as unknown as { render: RenderText }[];
  for (const component of components) {
    const renderText = component.render;
    component.render = (props, ref) =>
      renderText(scaleTextProps(props, fontScale), ref);
  }
}
