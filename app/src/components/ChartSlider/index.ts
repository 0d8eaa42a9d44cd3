export * from './ChartSlider';
