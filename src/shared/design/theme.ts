import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { memoizeByKey } from '../utils/memoize';
import { lightColors, type Colors } from './tokens';

export const ColorsContext = createContext(lightColors);

/** Returns the colours of the system's light or dark appearance. */
export function useColors(): Colors {
  return useContext(ColorsContext);
}

/** Returns a hook for a style sheet that is built once for each appearance. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const getStyles = memoizeByKey((colors: Colors) => StyleSheet.create(buildStyles(colors)));
  return function useStyles() {
    return getStyles(useColors());
  };
}
