import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { type JsxAST, parse, SvgAst, type SvgProps } from 'react-native-svg';

import artSources from '../../../assets/art/art.generated.json';
import { type ColorName, useTheme } from '../../styles';

export type ArtName = keyof typeof artSources;

const parsedArt = new Map<ArtName, JsxAST | null>();

/** Draws a file of assets/art with `svgProps` applied to its root element. */
export function ArtImage({
  name,
  ...svgProps
}: SvgProps & { name: ArtName }): ReactElement {
  const ast = parsedArt.get(name) ?? parse(artSources[name]);
  parsedArt.set(name, ast);
  return <SvgAst ast={ast} override={svgProps} />;
}

/** Small art needs a heavier line, in the 96-unit space of the files, to stay legible. */
function getStrokeWidth(size: number): number {
  if (size <= 28) {
    return 4;
  }
  return size <= 48 ? 2.8 : 2;
}

interface ArtProps {
  name: ArtName;
  size: number;
  color?: ColorName;
}

/** A decorative, square emblem or motif in one colour. */
export const Art = memo(function Art({
  name,
  size,
  color = 'artworkAccent',
}: ArtProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <ArtImage
        name={name}
        width={size}
        height={size}
        color={colors[color]}
        strokeWidth={getStrokeWidth(size)}
      />
    </View>
  );
});
