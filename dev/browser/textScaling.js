/** Emulates the phone's text size setting, which react-native-web does not implement. */
import { Dimensions, StyleSheet, Text, TextInput } from "react-native";

const SCALED_STYLE_NAMES = ["fontSize", "lineHeight", "letterSpacing"];

/** Follows React Native's rules. Icon fonts set `allowFontScaling` to false, so they keep their size. */
function scaleTextProps(props, fontScale) {
  if (props.allowFontScaling === false) return props;
  const multiplier = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const style = StyleSheet.flatten(props.style);
  const scaledEntries = SCALED_STYLE_NAMES.filter((name) => style[name] !== undefined).map((name) => [
    name,
    style[name] * multiplier,
  ]);
  return { ...props, style: [props.style, Object.fromEntries(scaledEntries)] };
}

/** Scales all text linearly by `fontScale`, and reports it through `Dimensions`. Call it before the first render. */
export function installTextScaling(fontScale) {
  for (const component of [Text, TextInput]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });
}
