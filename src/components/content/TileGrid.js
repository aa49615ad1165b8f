import _ from 'lodash';
import {Children, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {spacing} from '~theme';
import {TileLayoutContext} from './FigureTile';
import {calculateTileLayout, TILE_GAP} from './tileLayout';

/** Lays out its direct FigureTile children so that the longest value fits. */
export const TileGrid = ({children}) => {
  const {width, fontScale} = useWindowDimensions();
  const [gridWidth, setGridWidth] = useState(width - 2 * spacing.lg);
  const tiles = Children.toArray(children);
  const layout = calculateTileLayout({
    values: tiles.map(tile => tile.props.value),
    gridWidth,
    fontScale,
  });
  // A screen that is covered by another can report no size.
  const handleLayout = ({nativeEvent}) =>
    setGridWidth(nativeEvent.layout.width || gridWidth);

  return (
    <TileLayoutContext value={layout}>
      <View style={styles.grid} onLayout={handleLayout}>
        {_.chunk(tiles, layout.columnCount).map((row, index) => (
          <View key={index} style={styles.row}>
            {row}
          </View>
        ))}
      </View>
    </TileLayoutContext>
  );
};

const styles = StyleSheet.create({
  grid: {gap: TILE_GAP},
  row: {flexDirection: 'row', gap: TILE_GAP},
});
