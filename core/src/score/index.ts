export * from './best-hour';
export * from './explanation';
export * from './forecast';
export * from './formula';
export * from './notices';
export * from './stand-scorer';
export * from './weather-factor';
export * from './wind-format';
