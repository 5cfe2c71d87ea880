import type { CartesianChartTheme } from 'react-native-chart-kit/v2';

import { fonts, radii, typography, useTheme } from 'src/theme';

export function useChartTheme(): CartesianChartTheme {
  const { colors } = useTheme();
  return {
    background: 'transparent',
    plotBackground: 'transparent',
    grid: colors.divider,
    axis: colors.divider,
    text: colors.text.primary,
    mutedText: colors.text.tertiary,
    series: [colors.brand],
    typography: {
      fontFamily: fonts.regular,
      axisLabelSize: typography.micro.fontSize,
    },
    tooltip: {
      background: colors.inverse,
      border: colors.inverse,
      text: colors.text.onInverse,
      mutedText: colors.text.onInverse,
      borderRadius: radii.thumbnail,
      fontSize: typography.caption.fontSize,
      labelFontSize: typography.micro.fontSize,
    },
  };
}
