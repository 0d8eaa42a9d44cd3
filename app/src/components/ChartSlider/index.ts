export * from './ChartSlider';
export * from './useHorizontalScrub';
